import { randomUUID } from 'node:crypto';
import { createInviteToken } from '../../test/household-builders';
import { useTestServer } from '../../test/test-server';

const server = useTestServer();

it('lists the owner first', async () => {
  const { member } = await server.createHousehold();

  const { body } = await member.api.get('/household');

  expect(body.members).toMatchObject([
    { displayName: 'Maya', role: 'owner' },
    { displayName: 'Jordan', role: 'member' },
  ]);
});

it('shows the open invite to the owner only', async () => {
  const { owner, member } = await server.createHousehold();
  const token = await createInviteToken(owner);

  expect((await owner.api.get('/household')).body.invite.url).toContain(token);
  expect((await member.api.get('/household')).body.invite).toBeNull();
});

it('changes only the given settings', async () => {
  const owner = await server.createUser({ householdName: 'Flat 2' });

  const { body } = await owner.api.patch('/household').send({ defaultServings: 4 });

  expect(body).toMatchObject({ name: 'Flat 2', defaultServings: 4 });
});

it.each([{ name: null }, { name: '' }, { defaultServings: 0 }, { defaultServings: 2.5 }, { defaultServings: 1e30 }])(
  'refuses the setting %j',
  async settings => {
    const owner = await server.createUser();

    await owner.api.patch('/household').send(settings).expect(400);
  },
);

it.each([
  ['patch', '/household'],
  ['delete', `/household/members/${randomUUID()}`],
  ['post', '/invites'],
  ['delete', '/invites'],
  ['post', '/people'],
  ['put', `/people/${randomUUID()}`],
  ['delete', `/people/${randomUUID()}`],
  ['post', '/subscription/receipts'],
])("refuses a member's %s %s", async (method, path) => {
  const { member } = await server.createHousehold();

  const { body } = await member.api[method](path).expect(403);

  expect(body.code).toBe('ownerOnly');
});

describe('leaving', () => {
  it('gives the member a household of their own', async () => {
    const { member } = await server.createHousehold();

    await member.api.post('/household/leave').expect(204);

    const { body } = await member.api.get('/me');
    expect(body).toMatchObject({ role: 'owner', subscriptionStatus: 'none' });
  });

  it('is refused to the owner', async () => {
    const { owner } = await server.createHousehold();

    await owner.api.post('/household/leave').expect(409);
  });
});

describe('removing a member', () => {
  it('takes them out of the household', async () => {
    const { owner, member } = await server.createHousehold();

    await owner.api.delete(`/household/members/${member.id}`).expect(204);

    expect((await owner.api.get('/household')).body.members).toMatchObject([{ id: owner.id }]);
  });

  it('revokes the open invite', async () => {
    const { owner, member } = await server.createHousehold();
    const token = await createInviteToken(owner);

    await owner.api.delete(`/household/members/${member.id}`);

    await member.api.post(`/invites/${token}/join`).expect(410);
  });

  it("answers another household's member with 404", async () => {
    const { member } = await server.createHousehold();
    const otherOwner = await server.createUser();

    await otherOwner.api.delete(`/household/members/${member.id}`).expect(404);
  });
});
