import { CartTest, GROCERIES, SITES } from '../support/carts';
import { pressButton } from '../support/household';
import { abortRequests, failRequests, stallRequests, transformResponses } from '../support/network';
import { openCompare } from '../support/prices';
import { captureLoading, captureScene, captureWhenVisible, test } from '../support/scene';

const UNSURE_GROCERIES = [...GROCERIES, 'black rice', 'smoked garlic'];

async function captureAtHeading(cart, heading, name) {
  await cart.getHeading(heading).waitFor();
  await captureScene(cart.page, name);
}

async function captureSignIn(cart, name) {
  await cart.frame.getByLabel('Password').waitFor();
  await captureScene(cart.page, name);
}

test('unsure items, sign-in, matched and checkout', async ({ openApp }) => {
  const cart = await CartTest.create(openApp, { items: UNSURE_GROCERIES });
  await cart.openCartFill();
  await captureAtHeading(cart, /^Check \d/, 'cart-unsure');
  await pressButton(cart.page, 'Keep black rice');
  await pressButton(cart.page, 'Skip smoked garlic');
  await captureScene(cart.page, 'cart-unsure-decided');
  await pressButton(cart.page, 'Continue to Tally Mart');
  await captureSignIn(cart, 'cart-sign-in');
  await cart.signIn();
  await captureAtHeading(cart, 'Matched', 'cart-matched');
  await pressButton(cart.page, 'Open checkout');
  await cart.frame.getByRole('heading', { name: 'Review your order' }).waitFor();
  await captureScene(cart.page, 'cart-checkout');
});

test('existing contents, expired sign-in and mismatch', async ({ openApp }) => {
  const products = {
    milk: { priceChangeCents: 30 },
    bread: { discountCents: 50 },
    mince: { maxQuantity: 1 },
    eggs: { isOutOfStock: true },
  };
  const items = [...GROCERIES, 'ski boots', { text: 'honey', checked: true }];
  const behavior = { products, writeCountBeforeExpiry: 2 };
  const cart = await CartTest.create(openApp, { site: SITES.harbour, items, behavior });
  await cart.setCart(
    { [cart.getProduct('rice').productId]: 3, [cart.getProduct('honey').productId]: 1 },
    'harbour-coast',
  );
  await cart.startFill();
  await captureAtHeading(cart, 'Your cart isn’t empty', 'cart-existing');
  await pressButton(cart.page, 'Continue');
  await captureSignIn(cart, 'cart-sign-in-expired');
  await cart.signIn();
  await captureAtHeading(cart, /than expected/, 'cart-mismatch');
  await cart.getHeading('Already in your cart').scrollIntoViewIfNeeded();
  await captureScene(cart.page, 'cart-mismatch-details');
});

test('filling, leaving and cancelled', async ({ openApp }) => {
  const behavior = { products: { bread: { isOutOfStock: true } } };
  const cart = await CartTest.create(openApp, { site: SITES.fernfield, behavior });
  let writeCount = 0;
  await cart.page.route('**/trolley/items', route => (++writeCount <= 4 ? route.fallback() : undefined));
  await cart.openCartFill();
  await captureSignIn(cart, 'cart-sign-in-fernfield');
  await cart.signIn();
  await cart.page.getByText('4 of 7').waitFor();
  await captureScene(cart.page, 'cart-filling');
  await pressButton(cart.page, 'Back');
  await captureAtHeading(cart, 'Stop filling your cart?', 'cart-leaving');
  await pressButton(cart.page, 'Keep filling');
  await pressButton(cart.page, 'Cancel');
  await captureAtHeading(cart, 'Stopped', 'cart-cancelled');
});

test('failures', async ({ openApp }) => {
  const cart = await CartTest.create(openApp, { site: SITES.fernfield, behavior: { isStoreChangeIgnored: true } });
  await cart.startFill();
  await captureAtHeading(cart, 'Couldn’t choose your branch', 'cart-branch-refused');
  await cart.setBehavior({ writeCountBeforeOutage: 2 });
  await pressButton(cart.page, 'Retry');
  await captureAtHeading(cart, 'Couldn’t reach Fernfield', 'cart-site-down');
  await abortRequests(cart.page, '/**');
  await pressButton(cart.page, 'Retry');
  await captureAtHeading(cart, 'Couldn’t start the fill', 'cart-offline');
});

test('nothing to add and not available', async ({ openApp }) => {
  const cart = await CartTest.create(openApp, { items: [{ text: 'milk', checked: true }] });
  await cart.openCartFill();
  await captureAtHeading(cart, 'Nothing to add', 'cart-nothing-to-add');
  await pressButton(cart.page, 'Back to Compare');
  await transformResponses(cart.page, '/cart-profiles', () => []);
  await pressButton(cart.page, 'Fill cart at Tally Mart');
  await captureAtHeading(cart, /isn’t available/, 'cart-unavailable');
});

test('unsure items on a read-only list', async ({ openApp }) => {
  const cart = await CartTest.create(openApp, { items: UNSURE_GROCERIES, isReadOnly: true });
  await cart.openCartFill();
  await captureAtHeading(cart, /^Check \d/, 'cart-unsure-read-only');
});

test('unsure items offline', async ({ openApp }) => {
  const cart = await CartTest.create(openApp, { items: UNSURE_GROCERIES });
  await cart.openCartFill();
  await cart.getHeading(/^Check \d/).waitFor();
  await cart.page.context().setOffline(true);
  await pressButton(cart.page, 'Keep black rice');
  await pressButton(cart.page, 'Skip smoked garlic');
  await captureScene(cart.page, 'cart-unsure-offline');
});

test('a store that the list no longer has', async ({ openApp }) => {
  const { page, user, listId } = await CartTest.create(openApp);
  await openCompare(page);
  await page.getByText('Item by item').waitFor();
  await stallRequests(page, '/price');
  await user.api.patch(`/lists/${listId}`, { branchIds: [SITES.harbour.branchId] });
  await page.getByText('Out of date').waitFor();
  await pressButton(page, 'Fill cart at Tally Mart');
  await captureWhenVisible(page, 'stores have changed', 'cart-stores-changed');
});

test('waiting for the server', async ({ openApp }) => {
  const cart = await CartTest.create(openApp);
  for (const [path, sceneName] of [
    ['/cart-profiles', 'cart-loading'],
    ['/cart-runs', 'cart-connecting'],
  ]) {
    await cart.page.unrouteAll();
    await stallRequests(cart.page, path);
    await cart.openCartFill();
    await captureLoading(cart.page, sceneName);
    await pressButton(cart.page, 'Back');
    await pressButton(cart.page, 'Back');
  }
});

test('checking the total', async ({ openApp }) => {
  const cart = await CartTest.create(openApp, { behavior: { products: { bread: { isRejected: true } } } });
  await stallRequests(cart.page, '/cart-runs/*/verification');
  await cart.startFill();
  await captureAtHeading(cart, 'Checking the total', 'cart-verifying');
});

test('nothing added', async ({ openApp }) => {
  const products = { milk: { isOutOfStock: true }, eggs: { isOutOfStock: true } };
  const cart = await CartTest.create(openApp, { items: ['milk', 'eggs'], behavior: { products } });
  await cart.startFill();
  await captureAtHeading(cart, 'Nothing added', 'cart-nothing-added');
});

test('failures partway through a fill', async ({ openApp }) => {
  const cart = await CartTest.create(openApp, { site: SITES.fernfield });
  await abortRequests(cart.page, '/cart-runs/*/verification');
  await cart.startFill();
  await captureWhenVisible(cart.page, 'We couldn’t reach Punnet', 'cart-connection-lost');
  await failRequests(cart.page, '/cart-runs/*/verification');
  await pressButton(cart.page, 'Retry');
  await captureWhenVisible(cart.page, 'Something went wrong', 'cart-server-error');
  await cart.page.route('**/api/trolley', route => route.fulfill({ json: {} }));
  await pressButton(cart.page, 'Retry');
  await captureAtHeading(cart, 'Couldn’t fill your cart', 'cart-site-error');
});

test('a checkout page that has not loaded', async ({ openApp }) => {
  const cart = await CartTest.create(openApp);
  await cart.fillCart();
  await cart.page.route('**/checkout', route => route.abort());
  await pressButton(cart.page, 'Open checkout');
  await captureAtHeading(cart, 'Couldn’t reach Tally Mart', 'cart-checkout-error');
  await cart.page.route('**/checkout', () => undefined);
  await pressButton(cart.page, 'Retry');
  await captureLoading(cart.page, 'cart-checkout-loading');
});
