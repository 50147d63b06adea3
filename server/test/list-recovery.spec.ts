import supertest from 'supertest';
import { queryAsAdmin } from '../dev/database/admin-database';
import { createOperation } from '../dev/lists/create-operation';
import { lockList } from '../src/lists/list-queries';
import { BranchMatcher } from '../src/pricing/branch-matcher';
import { ListClient } from './list-client';
import { LiveClient } from './live-client';
import { getServerEnvironment, ServerProcess } from './server-process';
import { importBranch } from './small-catalog';
import { TcpProxy } from './tcp-proxy';
import { createTestDatabase } from './test-database';
import { useTestServer } from './test-server';
import { waitUntil } from './wait-until';

const ITEM_COUNT = 30;
const PROCESS_TEST_TIMEOUT_MS = 90_000;

let databaseProxy;

const server = useTestServer(async () => {
  databaseProxy = new TcpProxy(await createTestDatabase());
  return { environment: { DATABASE_URL: await databaseProxy.start(), LOG_LEVEL: 'silent' } };
});

afterAll(() => databaseProxy.stop());

function reconnect(user) {
  return waitUntil(() => LiveClient.authenticate(server.url, user.token).catch(() => null), 'a socket');
}

async function createList() {
  const { owner, member } = await server.createHousehold();
  const list = await ListClient.create(owner);
  const itemIds = await list.addItems(...Array.from({ length: ITEM_COUNT }, (_, index) => `item${index}`));
  return { owner, member, list, itemIds };
}

/** Checks every item at once through `failingList`, and calls `fail` at the first response. Returns the rest. */
async function checkItemsUntilFailure(failingList, itemIds, fail) {
  const operations = itemIds.map(itemId => createOperation(itemId, { checked: true }));
  const requests = operations.map(operation => failingList.sendOperations(operation));
  await Promise.any(requests);
  await fail();
  const results = await Promise.allSettled(requests);
  return operations.filter((_, index) => results[index].status === 'rejected');
}

async function countCheckedItems(list) {
  return (await list.getItems()).filter(item => item.checked).length;
}

it(
  'loses no check when a process is killed and the unanswered ones are sent to another',
  async () => {
    const { owner, list, itemIds } = await createList();
    const nodeArguments = ['-r', '@swc-node/register', 'src/main.ts'];
    const serverProcess = await ServerProcess.start(nodeArguments, getServerEnvironment(server.databaseUrl));
    const failingList = list.forUser({ api: supertest.agent(serverProcess.url).auth(owner.token, { type: 'bearer' }) });

    const unanswered = await checkItemsUntilFailure(failingList, itemIds, () => serverProcess.kill()).finally(() =>
      serverProcess.kill(),
    );
    await list.sendOperations(...unanswered);

    expect([unanswered.length > 0, await countCheckedItems(list)]).toEqual([true, ITEM_COUNT]);
  },
  PROCESS_TEST_TIMEOUT_MS,
);

it('loses no check when PostgreSQL terminates its sessions, as it does on shutdown', async () => {
  const { list, itemIds } = await createList();
  const sql = 'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1';
  const databaseName = new URL(server.databaseUrl).pathname.slice(1);

  const unanswered = await checkItemsUntilFailure(list, itemIds, () => queryAsAdmin(sql, [databaseName]));
  await list.sendOperations(...unanswered);

  expect(await countCheckedItems(list)).toBe(ITEM_COUNT);
});

it("has PostgreSQL end a transaction that goes silent with a list's lock", async () => {
  const { list } = await createList();

  const settings = await server.dataSource.transaction(async manager => {
    await lockList(manager, list.id);
    return manager.query('SHOW idle_in_transaction_session_timeout');
  });

  expect(settings).toEqual([{ idle_in_transaction_session_timeout: '15s' }]);
});

describe('when the database connections are lost', () => {
  it('loses no check once the unanswered ones are sent again', async () => {
    const { list, itemIds } = await createList();

    const unanswered = await checkItemsUntilFailure(list, itemIds, () => databaseProxy.stop());
    await databaseProxy.start();
    await list.sendOperations(...unanswered);

    expect([unanswered.length > 0, await countCheckedItems(list)]).toEqual([true, ITEM_COUNT]);
  });

  it('closes each socket with 1012, because it would miss changes', async () => {
    const client = await reconnect(await server.createUser());

    await databaseProxy.stop();
    await databaseProxy.start();

    expect(await client.closed).toBe(1012);
  });

  it('does not tell a new socket that its session has ended', async () => {
    const user = await server.createUser();
    await databaseProxy.stop();

    const connection = LiveClient.authenticate(server.url, user.token).finally(() => databaseProxy.start());

    await expect(connection).rejects.toThrow('code 1012');
  });

  it('resumes live updates without a restart', async () => {
    const { member, list, itemIds } = await createList();
    await databaseProxy.stop();
    await databaseProxy.start();
    const client = await reconnect(member);

    await list.editItem(itemIds[0], { checked: true });

    expect(await client.waitForDelta(delta => delta.version === 3)).toMatchObject({ items: [{ checked: true }] });
  });
});

it('matches a row at the next read when its matching pass was interrupted', async () => {
  await importBranch(server, 'a-north', 'A');
  const user = await server.createUser();
  await user.api.put('/store-set').send({ branchIds: ['a-north'] });
  const list = await ListClient.create(user);
  const matchRows = jest
    .spyOn(server.app.get(BranchMatcher), 'matchRows')
    .mockRejectedValueOnce(new Error('Interrupted'));

  await list.addItems('milk');
  await waitUntil(() => matchRows.mock.calls.length > 0, 'the first pass');

  expect(await list.waitForMatches()).toMatchObject([{ row: { matches: [{ status: 'matched' }] } }]);
});
