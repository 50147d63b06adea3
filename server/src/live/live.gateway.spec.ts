import { once } from 'node:events';
import { ListClient } from '../../test/list-client';
import { LiveClient } from '../../test/live-client';
import { importBranch } from '../../test/small-catalog';
import { useTestServer } from '../../test/test-server';
import { AUTHENTICATION_TIMEOUT_MS, LiveGateway } from './live.gateway';

const server = useTestServer(() => ({ environment: { LOG_LEVEL: 'silent' } }));
/** Holds the sockets, while `server` takes the requests. */
const otherServer = useTestServer(() => ({ environment: { DATABASE_URL: server.databaseUrl, LOG_LEVEL: 'silent' } }));

afterEach(() => jest.useRealTimers());

function connect(user) {
  return LiveClient.authenticate(otherServer.url, user.token);
}

async function createSharedList() {
  const { owner, member } = await server.createHousehold();
  const list = await ListClient.create(owner);
  const [itemId] = await list.addItems('milk');
  return { owner, member, list, itemId, memberClient: await connect(member) };
}

describe('a socket', () => {
  it.each([[{ token: 'unknown' }], [{ token: 5 }], [null]])(
    'closes with 4401 on authenticating with %j',
    async data => {
      const client = await LiveClient.open(otherServer.url);

      client.send('authenticate', data);

      expect(await client.closed).toBe(4401);
    },
  );

  it('closes with 4408 when it does not authenticate in time', async () => {
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate', 'Date'] });
    const client = await LiveClient.open(otherServer.url);

    jest.advanceTimersByTime(AUTHENTICATION_TIMEOUT_MS);

    expect(await client.closed).toBe(4408);
  });

  it.each([Buffer.alloc(0), 'not JSON', 'null', '{"event":"unknown"}'])('ignores the message %j', async message => {
    const client = await connect(await server.createUser());

    client.socket.send(message);

    expect(await client.waitForPong()).toEqual({ event: 'pong' });
  });

  it('closes with 1009 on an oversized message', async () => {
    const client = await LiveClient.open(otherServer.url);

    client.send('authenticate', { token: 'a'.repeat(5000) });

    expect(await client.closed).toBe(1009);
  });

  it('closes with 4401 on sign-out', async () => {
    const user = await server.createUser();
    const client = await connect(user);

    await user.api.post('/auth/sign-out');

    expect(await client.closed).toBe(4401);
  });

  it('closes with 4401 when the account is deleted', async () => {
    const user = await server.createUser();
    const client = await connect(user);

    await user.api.delete('/me');

    expect(await client.closed).toBe(4401);
  });
});

describe('heartbeats', () => {
  const sendHeartbeats = () => otherServer.app.get(LiveGateway).sendHeartbeats();

  it('keep a socket that answers', async () => {
    const client = await connect(await server.createUser());
    sendHeartbeats();
    await once(client.socket, 'ping');
    await client.waitForPong();

    sendHeartbeats();

    await expect(once(client.socket, 'ping')).resolves.toEqual([Buffer.alloc(0)]);
  });

  it('drop a socket that does not answer', async () => {
    const client = await connect(await server.createUser());

    sendHeartbeats();
    sendHeartbeats();

    expect(await client.closed).toBe(1006);
  });
});

describe('a member on another process', () => {
  it('receives a check', async () => {
    const { list, itemId, memberClient } = await createSharedList();

    await list.editItem(itemId, { checked: true });

    expect(await memberClient.waitForDelta(delta => delta.version === 3)).toMatchObject({
      id: list.id,
      sinceVersion: 2,
      items: [{ id: itemId, checked: true }],
    });
  });

  it('receives concurrent changes without a gap', async () => {
    const { list, memberClient } = await createSharedList();

    await Promise.all(['jam', 'tea', 'rice', 'oats'].map(text => list.addItems(text)));
    await memberClient.waitForDelta(delta => delta.sinceVersion === 5);

    expect(memberClient.deltas.map(delta => delta.sinceVersion).slice(-4)).toEqual([2, 3, 4, 5]);
  });

  it('receives a new list', async () => {
    const { owner, memberClient } = await createSharedList();

    const { id } = await ListClient.create(owner, { name: 'Beach house' });

    expect(await memberClient.waitForDelta(delta => delta.id === id)).toMatchObject({
      name: 'Beach house',
      sinceVersion: 0,
    });
  });

  it('receives the matches at a newly chosen branch', async () => {
    await importBranch(server, 'a-north', 'A');
    const { owner, memberClient } = await createSharedList();

    await owner.api.put('/store-set').send({ branchIds: ['a-north'] });

    expect(await memberClient.waitForDelta(delta => delta.cheapestTotal)).toMatchObject({
      items: [{ row: { matches: [{ product: { productId: 'milk-2l' } }] } }],
    });
  });

  it('learns that the list is read-only after a lapse', async () => {
    const { owner, memberClient } = await createSharedList();

    await server.setSubscriptionStatus(owner.householdId, 'lapsed');

    expect(await memberClient.waitForDelta(delta => delta.version === 3)).toMatchObject({ isReadOnly: true });
  });

  it('is told to refetch the stores', async () => {
    const { owner, memberClient } = await createSharedList();

    await owner.api.put('/store-set').send({ branchIds: [] });

    expect((await memberClient.waitForMessage('resourceChanged')).data).toEqual({ resource: 'stores' });
  });

  it.each([
    ['the list is deleted', ({ owner, list }) => owner.api.delete(list.path)],
    ['the list becomes private', ({ owner, list }) => owner.api.patch(list.path).send({ isPrivate: true })],
    ['they are removed', ({ owner, member }) => owner.api.delete(`/household/members/${member.id}`)],
    ['they leave', ({ member }) => member.api.post('/household/leave')],
  ])('receives listRemoved when %s', async (_, sendRequest) => {
    const context = await createSharedList();

    await sendRequest(context);

    expect((await context.memberClient.waitForMessage('listRemoved')).data).toEqual({ id: context.list.id });
  });

  it('receives no change after being removed', async () => {
    const { owner, member, list, memberClient } = await createSharedList();
    const ownerClient = await connect(owner);
    await owner.api.delete(`/household/members/${member.id}`);

    const [itemId] = await list.addItems('cake');
    await ownerClient.waitForDelta(delta => delta.items.some(item => item.id === itemId));
    await memberClient.waitForPong();

    expect(JSON.stringify(memberClient.messages)).not.toContain(itemId);
  });

  it("receives nothing about the owner's private list", async () => {
    const { owner, memberClient } = await createSharedList();
    const ownerClient = await connect(owner);

    const privateList = await ListClient.create(owner, { isPrivate: true });
    await privateList.addItems('cake');
    await owner.api.delete(privateList.path);
    await ownerClient.waitForMessage('listRemoved');
    await memberClient.waitForPong();

    expect(JSON.stringify(memberClient.messages)).not.toContain(privateList.id);
  });

  it("receives the household's changes on the socket that they had before joining", async () => {
    const { owner, list } = await createSharedList();
    const joiner = await server.createUser();
    const client = await connect(joiner);
    const { body: invite } = await owner.api.post('/invites');
    await joiner.api.post(`/invites/${invite.url.split('/').at(-1)}/join`).send({});
    await client.waitForMessage('resourceChanged');

    await list.addItems('jam');

    expect(await client.waitForDelta(delta => delta.id === list.id)).toMatchObject({ items: [{ text: 'jam' }] });
  });
});
