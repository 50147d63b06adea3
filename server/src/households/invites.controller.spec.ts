import { buildPerson, createInviteToken } from '../../test/household-builders';
import { useTestServer } from '../../test/test-server';

const server = useTestServer();

async function createInvitingHousehold(memberCount = 1) {
  const owner = await server.createUser({ displayName: 'Maya', householdName: 'Flat 2', subscriptionStatus: 'trial' });
  await Promise.all(
    Array.from({ length: memberCount - 1 }, () => server.createUser({ householdId: owner.householdId })),
  );
  return { owner, token: await createInviteToken(owner) };
}

const joinHousehold = (user, token, body) => user.api.post(`/invites/${token}/join`).send(body);
const getAccount = async user => (await user.api.get('/me')).body;

describe('creating an invite', () => {
  it('returns a link on the public address that lasts 7 days', async () => {
    const { owner } = await server.createHousehold();

    const { body } = await owner.api.post('/invites').expect(201);

    expect(body.url).toMatch(/^https:\/\/punnet\.test\/invite\/[\w-]{24}$/);
    expect((Date.parse(body.expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(7);
  });

  it('returns the same link while it is open', async () => {
    const { owner, token } = await createInvitingHousehold();

    expect(await createInviteToken(owner)).toBe(token);
  });

  it.each(['none', 'lapsed'])('is refused when the subscription status is %s', async subscriptionStatus => {
    const owner = await server.createUser({ subscriptionStatus });

    const { body } = await owner.api.post('/invites').expect(403);

    expect(body.code).toBe('subscriptionRequired');
  });
});

describe('previewing an invite', () => {
  it('names the household without joining it', async () => {
    const { token } = await createInvitingHousehold(2);
    const invitee = await server.createUser();

    const { body } = await invitee.api.get(`/invites/${token}`).expect(200);

    expect(body).toEqual({ householdName: 'Flat 2', ownerName: 'Maya', memberCount: 2, isAlreadyMember: false });
    expect((await getAccount(invitee)).householdId).toBe(invitee.householdId);
  });
});

describe('joining', () => {
  it('makes the invitee a member under the name they gave', async () => {
    const { owner, token } = await createInvitingHousehold();
    const invitee = await server.createUser();

    await joinHousehold(invitee, token, { displayName: 'Sam' }).expect(204);

    expect(await getAccount(invitee)).toMatchObject({
      householdId: owner.householdId,
      role: 'member',
      displayName: 'Sam',
    });
  });

  it('refuses a sixth person', async () => {
    const { token } = await createInvitingHousehold(5);

    const { body } = await joinHousehold(await server.createUser(), token).expect(409);

    expect(body).toMatchObject({ code: 'householdFull', message: 'Household is full' });
  });

  it('admits one of four people who join a household of four at once', async () => {
    const { token } = await createInvitingHousehold(4);
    const invitees = await Promise.all(Array.from({ length: 4 }, () => server.createUser()));

    const responses = await Promise.all(invitees.map(invitee => joinHousehold(invitee, token)));

    expect(responses.map(response => response.status).sort()).toEqual([204, 409, 409, 409]);
  });

  it("admits one of two owners who join each other's households at once", async () => {
    const [first, second] = await Promise.all([createInvitingHousehold(), createInvitingHousehold()]);

    const responses = await Promise.all([
      joinHousehold(first.owner, second.token),
      joinHousehold(second.owner, first.token),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([204, 410]);
  });

  it('succeeds again for a member of a full household', async () => {
    const { token } = await createInvitingHousehold(4);
    const invitee = await server.createUser();
    await joinHousehold(invitee, token).expect(204);

    await joinHousehold(invitee, token).expect(204);
  });

  it.each([
    ['revoked', owner => owner.api.delete('/invites')],
    [
      'expired',
      owner => server.dataSource.query('UPDATE invites SET expires_at = now() WHERE created_by = $1', [owner.id]),
    ],
    ['from a lapsed household', owner => server.setSubscriptionStatus(owner.householdId, 'lapsed')],
    ['from a deleted household', owner => owner.api.delete('/me')],
  ])('refuses an invite that is %s', async (_title, invalidateInvite) => {
    const { owner, token } = await createInvitingHousehold();
    await invalidateInvite(owner);

    const { body } = await joinHousehold(await server.createUser(), token).expect(410);

    expect(body).toMatchObject({ code: 'inviteInvalid', message: 'Invite no longer valid' });
  });

  it('refuses an owner who has other members', async () => {
    const { token } = await createInvitingHousehold();
    const { owner } = await server.createHousehold();

    const { body } = await joinHousehold(owner, token).expect(409);

    expect(body.code).toBe('ownerHasMembers');
  });

  it('takes a member out of their previous household', async () => {
    const { token } = await createInvitingHousehold();
    const { owner, member } = await server.createHousehold();

    await joinHousehold(member, token).expect(204);

    expect((await owner.api.get('/household')).body.members).toMatchObject([{ id: owner.id }]);
  });
});

describe('bringing people along', () => {
  it('copies only the chosen people', async () => {
    const { owner, token } = await createInvitingHousehold();
    const invitee = await server.createUser();
    const { body: sam } = await invitee.api
      .post('/people')
      .send(buildPerson({ displayLabel: 'Sam', allergies: ['fish'] }));
    await invitee.api.post('/people').send(buildPerson({ displayLabel: 'Flatmate' }));

    await joinHousehold(invitee, token, { personIds: [sam.id] });

    expect((await owner.api.get('/people')).body).toMatchObject([{ displayLabel: 'Sam', allergies: ['fish'] }]);
  });

  it('adds the restrictions to a person of the same name', async () => {
    const { owner, token } = await createInvitingHousehold();
    await owner.api.post('/people').send(buildPerson({ displayLabel: 'Sam', allergies: ['eggs'] }));
    const invitee = await server.createUser();
    const { body: sam } = await invitee.api
      .post('/people')
      .send(buildPerson({ displayLabel: 'sam', allergies: ['fish'] }));

    await joinHousehold(invitee, token, { personIds: [sam.id] });

    expect((await owner.api.get('/people')).body).toMatchObject([{ displayLabel: 'Sam', allergies: ['eggs', 'fish'] }]);
  });

  it("ignores another household's people", async () => {
    const { owner, token } = await createInvitingHousehold();
    const { body: otherPerson } = await (await server.createUser()).api.post('/people').send(buildPerson());

    await joinHousehold(await server.createUser(), token, { personIds: [otherPerson.id] });

    expect((await owner.api.get('/people')).body).toEqual([]);
  });
});
