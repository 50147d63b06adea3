import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '../../../test/fakePlatform';
import { createServerWithList, getServerItems, LIST_ID, PEANUT_CONFLICT } from '../../../test/listBuilders';
import { flushNetwork, openList, openLists } from '../../../test/openList';
import { buildParsedItem, buildParseResult } from '../../../test/parseBuilders';
import { pressControl } from '../../../test/pressControl';
import { renderApp, renderSignedOutApp } from '../../../test/renderApp';

const REQUEST = { id: 'request', text: 'two lemons', listId: LIST_ID };
const REVIEW_REQUEST = { id: 'review', text: 'milk and eggs', listId: LIST_ID };
const ITEMS_BY_TEXT = {
  'two lemons': [buildParsedItem('lemons', { quantity: 2 })],
  'milk and eggs': [buildParsedItem('milk'), buildParsedItem('eggs')],
  'bread and jam': [buildParsedItem('bread'), buildParsedItem('jam')],
  milk: [buildParsedItem('milk')],
  peanuts: [buildParsedItem('peanuts', { conflicts: [PEANUT_CONFLICT] })],
};

function createServer(items = []) {
  const server = createServerWithList(items);
  server.handlers.parseText = ({ body }) => buildParseResult({ items: ITEMS_BY_TEXT[body.text] });
  return server;
}

function openApp({ server = createServer(), platform = createFakePlatform(), account = { hasAiConsent: true } } = {}) {
  return openLists(server, { platform, account });
}

const getField = () => screen.getByLabelText('Add items, dishes or meals');

describe('shortcut requests', () => {
  it('keeps a request while signed out, and adds it after sign-in', async () => {
    const platform = createFakePlatform();
    const { unmount } = await renderSignedOutApp({ platform });
    platform.shortcutInbox.sendRequest(REQUEST);
    unmount();

    const { server } = await openApp({ platform });

    await waitFor(() => expect(getServerItems(server)).toMatchObject([{ text: 'lemons', quantity: 2 }]));
    expect(await platform.shortcutInbox.readRequests()).toEqual([]);
  });

  it('asks for consent before any parse, and adds a plain item after Not now', async () => {
    const { server, platform } = await openApp({ account: { hasAiConsent: false } });

    await flushNetwork(() => platform.shortcutInbox.sendRequest(REQUEST));
    await pressControl('Not now');

    await waitFor(() => expect(getServerItems(server)).toMatchObject([{ text: 'two lemons', isPlain: true }]));
    expect(server.getRequests('parseText')).toEqual([]);
  });

  it('sends a request from an offline session after a restart', async () => {
    const { server, platform, unmount } = await openApp();
    server.isReachable = false;
    await flushNetwork(() => platform.shortcutInbox.sendRequest(REQUEST));
    await waitFor(async () => expect(await platform.shortcutInbox.readRequests()).toEqual([]));
    unmount();

    server.isReachable = true;
    await renderSignedOutApp({ server, platform });

    await waitFor(() => expect(getServerItems(server)).toMatchObject([{ text: 'two lemons' }]));
  });

  it('keeps the request while the outbox cannot be saved', async () => {
    const { platform } = await openApp();
    platform.storage.setItem = async key => key.endsWith('/sync') && Promise.reject(new Error('The disk is full.'));

    await flushNetwork(() => platform.shortcutInbox.sendRequest(REQUEST));
    await screen.findByText('Lemons added to Weekly shop');
    await flushNetwork();

    expect(await platform.shortcutInbox.readRequests()).toEqual([REQUEST]);
  });

  it('adds the items once when deleting the request fails', async () => {
    const { server, platform } = await openApp();
    jest.spyOn(platform.shortcutInbox, 'deleteRequest').mockRejectedValueOnce(new Error('The file is locked.'));

    await flushNetwork(() => platform.shortcutInbox.sendRequest(REQUEST));

    await waitFor(async () => expect(await platform.shortcutInbox.readRequests()).toEqual([]));
    expect(getServerItems(server)).toHaveLength(1);
  });

  it('offers one more of an item that is already on the list', async () => {
    const { platform } = await openApp({ server: createServer([{ text: 'milk', mergeKey: 'milk' }]) });

    await flushNetwork(() => platform.shortcutInbox.sendRequest({ ...REQUEST, text: 'milk' }));

    expect(await screen.findByText('Already on the list: Milk')).toBeOnTheScreen();
  });

  it('accepts no conflict of an avoided item', async () => {
    const { server, platform } = await openApp();

    await flushNetwork(() => platform.shortcutInbox.sendRequest({ ...REQUEST, text: 'peanuts' }));

    await waitFor(() => expect(getServerItems(server)).toMatchObject([{ text: 'peanuts', acceptedConflicts: [] }]));
  });

  it('creates a list for an account without one', async () => {
    const server = createServer();
    server.lists.deleteList(LIST_ID);
    const { platform } = await renderApp({ server, account: { hasAiConsent: true } });

    await flushNetwork(() => platform.shortcutInbox.sendRequest(REQUEST));

    expect(await screen.findByText('Lemons added to Shopping list')).toBeOnTheScreen();
  });
});

describe('shortcut requests that need review', () => {
  async function openReview(requests = [REVIEW_REQUEST]) {
    const platform = createFakePlatform();
    requests.forEach(request => platform.shortcutInbox.sendRequest(request));
    const app = await renderApp({ server: createServer(), platform, account: { hasAiConsent: true } });
    await screen.findByText('Check your items');
    await flushNetwork();
    return app;
  }

  it('adds nothing before the review is confirmed', async () => {
    const { server } = await openReview();

    expect(getServerItems(server)).toEqual([]);
  });

  it('shows the list with the Confirm bar after the review', async () => {
    await openReview();

    await pressControl('Add 2 items');

    expect(await screen.findByText('2 items added')).toBeOnTheScreen();
  });

  it('reviews all requests for one list together', async () => {
    await openReview([REVIEW_REQUEST, { ...REVIEW_REQUEST, id: 'second', text: 'bread and jam' }]);

    expect(screen.getByRole('button', { name: 'Add 4 items' })).toBeOnTheScreen();
  });

  it('leaves the text in the field when the review is dismissed', async () => {
    await openReview();

    await pressControl('Back');

    expect(getField()).toHaveDisplayValue('milk and eggs');
  });

  it('keeps the text through a restart during the review', async () => {
    const { server, platform, unmount } = await openReview();
    unmount();

    await renderSignedOutApp({ server, platform });
    await pressControl(/^Weekly shop/);

    expect(await screen.findByDisplayValue('milk and eggs')).toBeOnTheScreen();
  });

  it('keeps text that was being typed', async () => {
    const { platform } = await openList(createServer(), { account: { hasAiConsent: true } });
    fireEvent.changeText(getField(), 'half a cucumb');
    await flushNetwork(() => platform.shortcutInbox.sendRequest(REVIEW_REQUEST));

    await pressControl('Add 2 items');

    expect(getField()).toHaveDisplayValue('half a cucumb');
  });

  it('keeps the request while the text cannot be saved', async () => {
    const { platform } = await openApp();
    platform.storage.setItem = async key => key.endsWith('/drafts') && Promise.reject(new Error('The disk is full.'));

    await flushNetwork(() => platform.shortcutInbox.sendRequest(REVIEW_REQUEST));
    await screen.findByText('Check your items');
    await flushNetwork();

    expect(await platform.shortcutInbox.readRequests()).toEqual([REVIEW_REQUEST]);
  });
});
