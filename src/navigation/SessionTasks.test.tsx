import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { createFakePlatform } from '../../test/fakePlatform';
import { createServerWithList, LIST_ID, PEANUT_CONFLICT, saveItem } from '../../test/listBuilders';
import { flushNetwork, openList, openLists } from '../../test/openList';
import { pressControl } from '../../test/pressControl';
import { renderApp, renderSignedOutApp } from '../../test/renderApp';

const PENDING_FIELDS = { status: 'pending', conflicts: [PEANUT_CONFLICT] };

function createPlatform(permission = 'granted') {
  const platform = createFakePlatform();
  platform.localNotifications.permission = permission;
  return platform;
}

function openApp({ server = createServerWithList(), platform = createPlatform(), account = {} } = {}) {
  return openLists(server, { platform, account });
}

const getNotifications = platform => platform.localNotifications.notifications.getState();
const getWidgetContent = platform => platform.widgetPublisher.snapshot.getState().defaultContent;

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
    const { server, platform } = await openApp({ server: createServerWithList(['milk']) });

    await flushNetwork(() => saveItem(server, 'jam'));

    expect(getWidgetContent(platform)).toMatchObject({ headline: '2 left', itemLabels: ['Milk', 'Jam'] });
  });
});

describe('notifications', () => {
  it('reports a conflict that is found on a checked item', async () => {
    const server = createServerWithList();
    const id = saveItem(server, { text: 'pesto', checked: true });
    const { platform } = await openApp({ server });

    await flushNetwork(() => saveItem(server, { id, ...PENDING_FIELDS }));

    expect(getNotifications(platform)).toMatchObject([{ title: 'Check the pesto you ticked' }]);
  });

  it('reports nothing for items that were pending at sign-in', async () => {
    const { platform } = await openApp({ server: createServerWithList([{ text: 'satay', ...PENDING_FIELDS }]) });

    expect(getNotifications(platform)).toEqual([]);
  });

  it('reports nothing for the list that is on screen', async () => {
    const { server, platform } = await openList(createServerWithList(), { platform: createPlatform() });

    await flushNetwork(() => saveItem(server, { text: 'satay', ...PENDING_FIELDS }));

    expect(getNotifications(platform)).toEqual([]);
  });

  it('withdraws the notification once nothing is pending', async () => {
    const { server, platform } = await openApp();
    await flushNetwork(() => saveItem(server, { id: 'satay', text: 'satay', ...PENDING_FIELDS }));

    await flushNetwork(() => saveItem(server, { id: 'satay', status: 'removed' }));

    expect(getNotifications(platform)).toEqual([]);
  });

  it('asks for the permission when a push message needs it', async () => {
    const { platform } = await openApp({ platform: createPlatform('undetermined') });
    await flushNetwork(() =>
      platform.pushGateway.sendMessage({ type: 'itemPending', listId: LIST_ID, itemText: 'satay' }),
    );

    await pressControl('Notify me');

    await waitFor(() => expect(getNotifications(platform)).toMatchObject([{ title: 'Satay needs your OK' }]));
  });

  it('cancels the trial reminder when the session has ended', async () => {
    const account = { subscriptionStatus: 'trial', trialEndsAt: addDays(new Date(), 14).toISOString() };
    const { platform, unmount } = await openApp({ account });
    await waitFor(() => expect(getNotifications(platform)).toHaveLength(1));
    unmount();
    await platform.secureStorage.deleteSecret();

    await renderSignedOutApp({ platform });

    expect(getNotifications(platform)).toEqual([]);
  });
});
