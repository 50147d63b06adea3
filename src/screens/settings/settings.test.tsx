import { act, screen, waitFor } from '@testing-library/react-native';
import { InMemoryServer } from '../../../dev/inMemoryServer/InMemoryServer';
import { RouteError } from '../../../dev/inMemoryServer/routeHandlers';
import { createFakePlatform } from '../../../test/fakePlatform';
import { pressControl } from '../../../test/pressControl';
import { renderApp } from '../../../test/renderApp';

async function openSettings(options) {
  const app = await renderApp(options);
  await pressControl('Settings');
  return app;
}

async function openSubscription(billingState = {}, server = new InMemoryServer()) {
  const platform = createFakePlatform();
  Object.assign(platform.billing, billingState);
  const app = await openSettings({ platform, server });
  await pressControl(/^Subscription/);
  return app;
}

describe('Settings', () => {
  it('states this month’s AI usage', async () => {
    const server = new InMemoryServer();
    server.handlers.getAiUsage = () => ({ requestCount: 12 });

    await openSettings({ server });

    expect(await screen.findByText('AI helped you 12 times')).toBeOnTheScreen();
  });

  it('explains AI before turning it on', async () => {
    const { server } = await openSettings({ account: { hasAiConsent: false } });

    await pressControl('Use AI');

    await screen.findByLabelText('Allow');
    expect(server.getRequests('setAiConsent')).toEqual([]);
  });

  it('opens the phone’s settings when notifications are denied', async () => {
    const platform = createFakePlatform();
    platform.localNotifications.permission = 'denied';
    await openSettings({ platform });

    await pressControl('Notifications, Off in your phone’s settings');

    expect(platform.links.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('revokes the session at sign-out', async () => {
    const { server } = await openSettings();

    await pressControl('Sign out');
    await screen.findByText('Sign out?');
    await pressControl('Sign out');

    await screen.findByText('Email me a code');
    expect(server.getRequests('signOut')).toHaveLength(1);
  });

  it('warns about unsent changes before signing out', async () => {
    const { server } = await renderApp();
    await screen.findByText('No lists yet');
    server.isReachable = false;
    await pressControl('Create a list');
    await pressControl('Create list');
    await pressControl('Back');
    await pressControl('Settings');

    await pressControl('Sign out');

    expect(await screen.findByText(/^You’ll lose 1 change/)).toBeOnTheScreen();
  });
});

describe('Subscription', () => {
  it('offers Subscribe when the trial is used', async () => {
    await openSubscription({ subscriptionStatus: 'lapsed' });

    expect(await screen.findByLabelText('Subscribe')).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', /^Purchase cancelled/],
    ['pending', /waiting for approval/],
    ['fails', /couldn’t complete the purchase/],
  ])('explains the store outcome "%s"', async (behavior, expectedMessage) => {
    await openSubscription({ behavior });

    await pressControl('Start trial');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('loads the prices again on Retry', async () => {
    const { platform } = await openSubscription({ behavior: 'unreachable' });
    await screen.findByText('We couldn’t load prices from the store.');
    platform.billing.behavior = 'succeeds';

    await pressControl('Retry');

    expect(await screen.findByText('$49.99')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openSubscription();

    await pressControl('Restore');

    expect(await screen.findByText('We found no subscription to restore.')).toBeOnTheScreen();
  });

  it('does not finish a purchase that the server has not stored', async () => {
    const { platform, server } = await openSubscription();
    await screen.findByText('Start trial');
    server.isReachable = false;

    await pressControl('Start trial');

    await screen.findByText(/^Your purchase went through/);
    expect(platform.billing.finishedReceipts).toEqual([]);
  });

  it('does not ask for a second purchase when the server fails', async () => {
    const { server } = await openSubscription();
    server.handlers.submitReceipt = () => {
      throw new RouteError(500, 'Something went wrong. Please try again.');
    };

    await pressControl('Start trial');

    expect(await screen.findByText('Your purchase went through. Tap Restore in a few minutes.')).toBeOnTheScreen();
  });

  it('finishes a purchase that is approved later', async () => {
    const { platform } = await renderApp();
    platform.billing.subscriptionStatus = 'trial';

    await act(() => platform.billing.sendUpdate());

    await waitFor(() => expect(platform.billing.finishedReceipts).toHaveLength(1));
  });

  it('sells nothing when the server cannot verify receipts', async () => {
    const server = new InMemoryServer();
    server.handlers.getSubscription = () => ({ status: 'none', availableStores: [] });

    await openSubscription({}, server);

    await screen.findByText(/^Subscriptions aren’t available yet/);
    expect(screen.queryByText('Start trial')).toBeNull();
  });
});
