import { CartTest, SITES } from './support/carts';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/household';
import { getItems } from './support/lists';
import { transformResponses } from './support/network';

test('a cart total that differs by 30 cents is a mismatch and shows the differing line', async ({ openApp }) => {
  const cart = await CartTest.create(openApp, { behavior: { products: { milk: { priceChangeCents: 30 } } } });

  await cart.fillCart();

  await expect(cart.getHeading('$0.30 more than expected')).toBeVisible();
  await expect(cart.getRow('Milk')).toContainText(/Price changed.*\+\$0\.30/);
  expect(await cart.getRun()).toMatchObject({ state: 'mismatch', differences: [{ differenceCents: 30 }] });
});

for (const site of Object.values(SITES)) {
  test(`the cart at ${site.name} matches to the cent`, async ({ openApp }) => {
    const cart = await CartTest.create(openApp, { site });

    await cart.fillCart();

    await expect(cart.getHeading('Matched')).toBeVisible();
    expect(await cart.getCart()).toEqual({ branchId: site.branchId, quantities: cart.getListQuantities() });
  });

  test(`a fill at ${site.name} resumes after its sign-in expires`, async ({ openApp }) => {
    const cart = await CartTest.create(openApp, { site, behavior: { writeCountBeforeExpiry: 2 } });
    await cart.startFill();
    await cart.page.getByText(`${site.name} signed you out`).waitFor();

    await cart.signIn();

    await expect(cart.getHeading('Matched')).toBeVisible();
    expect((await cart.getCart()).quantities).toEqual(cart.getListQuantities());
  });
}

test('a quantity that the site lowered before the sign-in expired is reported, not asked about', async ({
  openApp,
}) => {
  const behavior = { products: { mince: { maxQuantity: 1 } }, writeCountBeforeExpiry: 5 };
  const cart = await CartTest.create(openApp, { behavior });
  await cart.startFill();
  await cart.page.getByText('signed you out').waitFor();

  await cart.signIn();

  await expect(cart.getRow('Beef mince')).toContainText('Quantity changed');
});

test('an out-of-stock item is skipped, noted and stays on the list', async ({ openApp }) => {
  const behavior = { products: { milk: { isOutOfStock: true } } };
  const cart = await CartTest.create(openApp, { site: SITES.harbour, items: ['milk', 'bread'], behavior });

  await cart.fillCart();

  await expect(cart.getRow('Milk')).toContainText('Out of stock');
  expect(await cart.getRun()).toMatchObject({ state: 'matched', errors: [expect.stringContaining('out of stock')] });
  expect(await getItems(cart.user, cart.listId)).toMatchObject([{ text: 'milk', checked: false }, { text: 'bread' }]);
});

test('two differences that cancel are matched and still listed', async ({ openApp }) => {
  const behavior = { products: { milk: { priceChangeCents: 30 }, bread: { priceChangeCents: -30 } } };
  const cart = await CartTest.create(openApp, { items: ['milk', 'bread'], behavior });

  await cart.fillCart();

  await expect(cart.getHeading('Matched')).toBeVisible();
  await expect(cart.getRow('Milk')).toContainText('+$0.30');
  await expect(cart.getRow('Bread')).toContainText('−$0.30');
});

test('an item that the site refuses does not stop the rest of its batch', async ({ openApp }) => {
  const behavior = { products: { milk: { isRejected: true } } };
  const cart = await CartTest.create(openApp, { site: SITES.harbour, behavior });

  await cart.fillCart();

  await expect(cart.getRow('Milk')).toContainText('Couldn’t add');
  expect((await cart.getCart()).quantities).toEqual(cart.getListQuantities('milk'));
});

test.describe('a cart that already holds things', () => {
  async function startWithThreeMilks(openApp) {
    const cart = await CartTest.create(openApp, { items: ['milk', 'bread', { text: 'coffee', checked: true }] });
    const [milkId, coffeeId] = ['milk', 'coffee'].map(name => cart.getProduct(name).productId);
    await cart.setCart({ [milkId]: 3, [coffeeId]: 2 });
    await cart.startFill();
    return { cart, milkId, coffeeId };
  }

  test('keeps them, and shows them apart from the matched total', async ({ openApp }) => {
    const { cart, milkId, coffeeId } = await startWithThreeMilks(openApp);

    await pressButton(cart.page, 'Continue');

    await expect(cart.getHeading('Already in your cart')).toBeVisible();
    expect((await cart.getCart()).quantities).toMatchObject({ [milkId]: 3, [coffeeId]: 2 });
    expect(await cart.getRun()).toMatchObject({ state: 'matched', cartCents: cart.getProduct('bread').lineTotalCents });
  });

  test('has a quantity changed when the person agrees', async ({ openApp }) => {
    const { cart, milkId, coffeeId } = await startWithThreeMilks(openApp);

    await cart.page.getByRole('radio', { name: 'Change to 1, as on my list' }).click();
    await pressButton(cart.page, 'Continue');

    await cart.waitForResult();
    expect((await cart.getCart()).quantities).toMatchObject({ [milkId]: 1, [coffeeId]: 2 });
  });
});

test('a retry after an outage completes the cart without doubling anything', async ({ openApp }) => {
  const cart = await CartTest.create(openApp, { site: SITES.fernfield, behavior: { writeCountBeforeOutage: 3 } });
  await cart.startFill();
  await cart.getHeading('Couldn’t reach Fernfield').waitFor();
  await cart.setBehavior({});

  await pressButton(cart.page, 'Retry');

  await expect(cart.getHeading('Matched')).toBeVisible();
  expect((await cart.getCart()).quantities).toEqual(cart.getListQuantities());
});

test('Cancel stops the fill and records the run as failed', async ({ openApp }) => {
  const cart = await CartTest.create(openApp, { site: SITES.fernfield, behavior: { responseDelayMs: 400 } });
  await cart.startFill();
  await cart.getHeading('Filling your cart').waitFor();

  await pressButton(cart.page, 'Cancel');

  await expect(cart.getHeading('Stopped')).toBeVisible();
  await expect.poll(() => cart.getRun()).toMatchObject({ state: 'failed', errors: ['The fill was stopped.'] });
});

for (const [action, expectedLineCount] of [
  ['Keep', 2],
  ['Skip', 1],
]) {
  test(`${action} on an unsure item leaves ${expectedLineCount} of 2 items to fill`, async ({ openApp }) => {
    const cart = await CartTest.create(openApp, { items: ['milk', 'black rice'] });
    await cart.openCartFill();

    await pressButton(cart.page, `${action} black rice`);
    await pressButton(cart.page, 'Continue to Tally Mart');

    await cart.signIn();
    await cart.waitForResult();
    expect(Object.keys((await cart.getCart()).quantities)).toHaveLength(expectedLineCount);
  });
}

test('Swap on an unsure item puts the chosen product in the cart', async ({ openApp }) => {
  const cart = await CartTest.create(openApp, { items: ['black rice'] });
  await cart.openCartFill();

  await pressButton(cart.page, 'Swap black rice');
  await cart.page.getByRole('textbox', { name: 'Search Tally Mart' }).fill('quinoa');
  await pressButton(cart.page, /^Swap to .*quinoa/i);
  await pressButton(cart.page, 'Continue to Tally Mart');

  await cart.signIn();
  await cart.waitForResult();
  expect(Object.keys((await cart.getCart()).quantities)).toEqual([expect.stringContaining('quinoa')]);
});

test('Open checkout shows the filled cart on the supermarket’s site', async ({ openApp }) => {
  const cart = await CartTest.create(openApp, { items: ['milk'] });
  await cart.fillCart();

  await pressButton(cart.page, 'Open checkout');

  await expect(cart.frame.getByRole('main')).toContainText(
    new RegExp(`Review your order.*${cart.getProduct('milk').name}`, 's'),
  );
});

test('a chain without a cart profile says that cart fill is not available', async ({ openApp }) => {
  const cart = await CartTest.create(openApp, { items: ['milk'] });
  await transformResponses(cart.page, '/cart-profiles', profiles => profiles.filter(({ chain }) => chain !== 'C'));

  await cart.openCartFill();

  await expect(cart.getHeading('Cart fill isn’t available at Tally Mart')).toBeVisible();
});
