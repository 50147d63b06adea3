import { createPerson } from '../../test/household-builders';
import { ListClient } from '../../test/list-client';
import { TestServer, useTestServer } from '../../test/test-server';
import { waitUntil } from '../../test/wait-until';
import { AddListClassifierVersion1798000008000 } from '../migrations/1798000008000-add-list-classifier-version';
import { ItemReclassificationService } from './item-reclassification.service';

const server = useTestServer();

const reclassifyLists = () => server.app.get(ItemReclassificationService).reclassifyOutdatedLists();

/** Returns a list whose items are stored as by a release that knew none of their foods. */
async function createOutdatedList(...items) {
  const user = await server.createUser();
  await createPerson(user, { allergies: ['peanuts'] });
  const list = await ListClient.create(user);
  await list.addItems(...items);
  await server.dataSource.query(
    `UPDATE list_items SET food_id = NULL, food_aisle = 'other', merge_key = text, text_conflicts = '[]', status = 'confirmed'
     WHERE list_id = $1`,
    [list.id],
  );
  await server.dataSource.query("UPDATE lists SET classifier_version = 'old' WHERE id = $1", [list.id]);
  return list;
}

describe('a list of another classifier version', () => {
  it('has its conflicts in the next delta after a server starts', async () => {
    const list = await createOutdatedList('satay sauce');
    const { version } = await list.getDelta();

    const secondServer = await new TestServer().start({ environment: { DATABASE_URL: server.databaseUrl } });
    await waitUntil(async () => (await list.getDelta()).version > version, 'a new list version');
    await secondServer.stop();

    expect((await list.getDelta(version)).items).toMatchObject([{ status: 'pending', avoidFlag: 'asked' }]);
  });

  it('gets the foods and aisles of its items', async () => {
    const list = await createOutdatedList({ text: '2 leeks', isPlain: true });

    await reclassifyLists();

    expect(await list.getItems()).toMatchObject([{ foodId: 'leeks', aisle: 'produce', quantity: 2 }]);
  });

  it('keeps an acceptance', async () => {
    const list = await createOutdatedList({ text: 'satay sauce', acceptedConflicts: ['peanuts'] });

    await reclassifyLists();

    expect(await list.getItems()).toMatchObject([{ status: 'confirmed', avoidFlag: 'keptAnyway' }]);
  });

  it('is still classified after an edit', async () => {
    const list = await createOutdatedList('satay sauce');
    await list.addItems('jam');

    await reclassifyLists();

    expect(await list.getItems()).toMatchObject([{ status: 'pending' }, { status: 'confirmed' }]);
  });

  it('is classified only once', async () => {
    const list = await createOutdatedList('satay sauce');
    await reclassifyLists();
    const { version } = await list.getDelta();

    await reclassifyLists();

    expect((await list.getDelta()).version).toBe(version);
  });
});

it('classifies a list that predates the classifier version column', async () => {
  const list = await createOutdatedList('satay sauce');
  const migration = new AddListClassifierVersion1798000008000();
  await server.dataSource.transaction(async ({ queryRunner }) => {
    await migration.down(queryRunner);
    await migration.up(queryRunner);
  });

  await reclassifyLists();

  expect(await list.getItems()).toMatchObject([{ status: 'pending' }]);
});
