import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { createFakePlatform } from '../../test/fakePlatform';
import { createServerWithList, getServerItems, LIST_ID, PEANUT_CONFLICT, saveItem } from '../../test/listBuilders';
import { flushNetwork, openList } from '../../test/openList';
import { buildParsedItem, buildParseResult } from '../../test/parseBuilders';
import { pressControl } from '../../test/pressControl';
import { renderApp, renderSignedOutApp } from '../../test/renderApp';

const REQUEST = { id: 'request', text: 'two lemons', listId: LIST_ID };
const PENDING_FIELDS = { status: 'pending', conflicts: [PEANUT_CONFLICT] };

function createServer(items = []) {
  const server = createServerWithList(items);
  server.handlers.parseText = () => buildParseResult({ items: [buildParsedItem('lemons', { quantity: 2 })] });
  return server;
}

function createPlatform(permission = 'granted') {
  const platform = createFakePlatform();
  platform.localNotifications.permission = permission;
  return platform;
}

async function openLists({
  server = createServer(),
  platform = createPlatform(),
  account = { hasAiConsent: true },
} = {}) {
  const app = await renderApp({ server, platform, account });
  await screen.findByText('Weekly shop');
  await flushNetwork();
  return app;
}

const getNotifications = platform => platform.localNotifications.notifications.getState();
const getWidgetContent = platform => platform.widgetPublisher.snapshot.getState().defaultContent;

describe('shortcut requests', () => {
  it('keeps a request while signed out, and adds it after sign-in', async () => {
    const platform = createPlatform();
    const { unmount } = await renderSignedOutApp({ platform });
    platform.shortcutInbox.sendRequest(REQUEST);
    unmount();

    const { server } = await openLists({ platform });

    await waitFor(() => expect(getServerItems(server)).toMatchObject([{ text: 'lemons', quantity: 2 }]));
    expect(await platform.shortcutInbox.readRequests()).toEqual([]);
  });

  it('asks for consent before any parse, and adds a plain item after Not now', async () => {
    const { server, platform } = await openLists({ account: { hasAiConsent: false } });

    await flushNetwork(() => platform.shortcutInbox.sendRequest(REQUEST));
    await pressControl('Not now');

    await waitFor(() => expect(getServerItems(server)).toMatchObject([{ text: 'two lemons', isPlain: true }]));
    expect(server.getRequests('parseText')).toEqual([]);
  });

  it('sends a request from an offline session after a restart', async () => {
    const { server, platform, unmount } = await openLists();
    server.isReachable = false;
    await flushNetwork(() => platform.shortcutInbox.sendRequest(REQUEST));
    await waitFor(async () => expect(await platform.shortcutInbox.readRequests()).toEqual([]));
    unmount();

    server.isReachable = true;
    await renderSignedOutApp({ server, platform });

    await waitFor(() => expect(getServerItems(server)).toMatchObject([{ text: 'two lemons' }]));
  });

  it('keeps the request while the outbox cannot be saved', async () => {
    const { platform } = await openLists();
    platform.storage.setItem = async key => key.endsWith('/sync') && Promise.reject(new Error('The disk is full.'));

    await flushNetwork(() => platform.shortcutInbox.sendRequest(REQUEST));
    await screen.findByText('Lemons added to Weekly shop');
    await flushNetwork();

    expect(await platform.shortcutInbox.readRequests()).toEqual([REQUEST]);
  });

  it('adds the items once when deleting the request fails', async () => {
    const { server, platform } = await openLists();
    jest.spyOn(platform.shortcutInbox, 'deleteRequest').mockRejectedValueOnce(new Error('The file is locked.'));

    await flushNetwork(() => platform.shortcutInbox.sendRequest(REQUEST));

    await waitFor(async () => expect(await platform.shortcutInbox.readRequests()).toEqual([]));
    expect(getServerItems(server)).toHaveLength(1);
  });

  it('creates a list for an account without one', async () => {
    const server = createServer();
    server.lists.deleteList(LIST_ID);
    const { platform } = await renderApp({ server, account: { hasAiConsent: true } });

    await flushNetwork(() => platform.shortcutInbox.sendRequest(REQUEST));

    expect(await screen.findByText('Lemons added to Shopping list')).toBeOnTheScreen();
  });
});

describe('launch', () => {
  it('hides the launch screen when the stored lists cannot be read', async () => {
    const platform = createPlatform();
    platform.storage.getAllKeys = () => Promise.reject(new Error('The database is corrupt.'));

    await renderApp({ platform });

    expect(screen.getByText('Couldn’t open your lists')).toBeOnTheScreen();
    expect(platform.launchScreen.hide).toHaveBeenCalled();
  });
});

describe('widget', () => {
  it('follows a change from another phone', async () => {
    const { server, platform } = await openLists({ server: createServer(['milk']) });

    await flushNetwork(() => saveItem(server, 'jam'));

    expect(getWidgetContent(platform)).toMatchObject({ headline: '2 left', itemLabels: ['Milk', 'Jam'] });
  });
});

describe('notifications', () => {
  it('reports a conflict that is found on a checked item', async () => {
    const server = createServer();
    const id = saveItem(server, { text: 'pesto', checked: true });
    const { platform } = await openLists({ server });

    await flushNetwork(() => saveItem(server, { id, ...PENDING_FIELDS }));

    expect(getNotifications(platform)).toMatchObject([{ title: 'Check the pesto you ticked' }]);
  });

  it('reports nothing for items that were pending at sign-in', async () => {
    const { platform } = await openLists({ server: createServer([{ text: 'satay', ...PENDING_FIELDS }]) });

    expect(getNotifications(platform)).toEqual([]);
  });

  it('reports nothing for the list that is on screen', async () => {
    const { server, platform } = await openList(createServer(), { platform: createPlatform() });

    await flushNetwork(() => saveItem(server, { text: 'satay', ...PENDING_FIELDS }));

    expect(getNotifications(platform)).toEqual([]);
  });

  it('withdraws the notification once nothing is pending', async () => {
    const { server, platform } = await openLists();
    await flushNetwork(() => saveItem(server, { id: 'satay', text: 'satay', ...PENDING_FIELDS }));

    await flushNetwork(() => saveItem(server, { id: 'satay', status: 'removed' }));

    expect(getNotifications(platform)).toEqual([]);
  });

  it('asks for the permission when a push message needs it', async () => {
    const { platform } = await openLists({ platform: createPlatform('undetermined') });
    await flushNetwork(() =>
      platform.pushGateway.sendMessage({ type: 'itemPending', listId: LIST_ID, itemText: 'satay' }),
    );

    await pressControl('Notify me');

    await waitFor(() => expect(getNotifications(platform)).toMatchObject([{ title: 'Satay needs your OK' }]));
  });

  it('cancels the trial reminder when the session has ended', async () => {
    const account = { subscriptionStatus: 'trial', trialEndsAt: addDays(new Date(), 14).toISOString() };
    const { platform, unmount } = await openLists({ account });
    await waitFor(() => expect(getNotifications(platform)).toHaveLength(1));
    unmount();
    await platform.secureStorage.deleteSecret();

    await renderSignedOutApp({ platform });

    expect(getNotifications(platform)).toEqual([]);
  });
});
