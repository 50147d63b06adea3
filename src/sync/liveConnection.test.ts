import { advanceTime, startTwoDevices } from '../../test/FakeDevice';
import { createServerWithList, LIST_ID, saveItem } from '../../test/listBuilders';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('the live connection', () => {
  it('delivers an edit without a fetch', async () => {
    const { server, maya, jo } = await startTwoDevices(['milk']);
    server.requests.length = 0;

    maya.updateRow('milk', { checked: true });
    await advanceTime();

    expect(jo.getRow('milk').checked).toBe(true);
    expect(server.getRequests('getList')).toEqual([]);
  });

  it('fetches the versions that a delta skips', async () => {
    const { server, maya } = await startTwoDevices([]);
    maya.engine.enterBackground();
    saveItem(server, 'milk');
    saveItem(server, 'bread');

    maya.actions.receiveDelta(server.lists.getDelta(LIST_ID, 2));
    await advanceTime();

    expect(maya.getRowNames()).toEqual(['milk', 'bread']);
  });

  it('replaces a socket that died silently, and catches up', async () => {
    const { server, maya } = await startTwoDevices([]);
    maya.isReachable = false;
    saveItem(server, 'milk');
    maya.isReachable = true;

    await advanceTime(30_000);
    saveItem(server, 'bread');
    await advanceTime();

    expect(maya.getRowNames()).toEqual(['milk', 'bread']);
  });

  it('is closed in the background, and catches up in the foreground', async () => {
    const { server, maya } = await startTwoDevices([]);
    maya.engine.enterBackground();
    saveItem(server, 'milk');
    await advanceTime(MINUTE_MS);
    const namesInBackground = maya.getRowNames();

    maya.engine.enterForeground();
    await advanceTime();

    expect([namesInBackground, maya.getRowNames()]).toEqual([[], ['milk']]);
  });

  it('passes on the name of a changed resource', async () => {
    const { server, maya } = await startTwoDevices([]);
    maya.changedResources = [];

    server.lists.changes.emit({ event: 'resourceChanged', data: { resource: 'people' } });
    await advanceTime();

    expect(maya.changedResources).toEqual(['people']);
  });

  it('follows a server that was restored to an earlier version', async () => {
    const { maya } = await startTwoDevices(['milk', 'bread', 'eggs']);
    maya.server = createServerWithList(['rice']);

    await maya.actions.refreshLists();

    expect(maya.getRowNames()).toEqual(['rice']);
  });
});

describe('a list that another device deletes', () => {
  it('leaves the store and the storage', async () => {
    const { maya, jo } = await startTwoDevices(['milk']);

    jo.actions.deleteList(LIST_ID);
    await advanceTime();

    expect(maya.getList()).toBeUndefined();
    expect(await maya.storage.getAllKeys()).toEqual(['sync']);
  });

  it('gives back the text of an addition made offline', async () => {
    const { maya, jo } = await startTwoDevices([]);
    await maya.setConnected(false);
    maya.actions.addItems(LIST_ID, [{ text: 'mince', quantity: 500, unit: 'g' }]);
    jo.actions.deleteList(LIST_ID);
    await advanceTime();

    await maya.setConnected(true);

    expect(maya.state).toMatchObject({ outbox: [], rejections: [{ texts: ['500 g mince'] }] });
  });

  it('can be deleted here too without a rejection', async () => {
    const { maya, jo } = await startTwoDevices([]);
    await maya.setConnected(false);
    maya.actions.deleteList(LIST_ID);
    jo.actions.deleteList(LIST_ID);
    await advanceTime();

    await maya.setConnected(true);

    expect(maya.state).toMatchObject({ outbox: [], rejections: [] });
  });
});
