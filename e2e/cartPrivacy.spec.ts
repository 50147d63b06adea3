import { CartTest, SITES } from './support/carts';
import { expect, test } from './support/fixtures';
import { SERVER_URL } from './support/urls';

/** Returns an array that receives each window message of every frame: scripts going in, and replies coming out. */
async function recordMessages({ page, listId }) {
  const messages = [];
  await page.exposeFunction('recordMessage', message => messages.push(message));
  await page.addInitScript(() =>
    addEventListener('message', ({ data }) =>
      window.recordMessage({ isForApp: window === top, path: location.pathname, data }),
    ),
  );
  await page.goto(`/lists/${listId}`);
  return messages;
}

/** Returns an array that receives, for each request to the server, a promise of its URL, headers and body. */
function recordServerRequests(page) {
  const requests = [];
  page.on('request', request => {
    if (!request.url().startsWith(SERVER_URL)) return;
    requests.push(request.allHeaders().then(headers => [request.url(), headers, request.postData()]));
  });
  return requests;
}

for (const site of Object.values(SITES)) {
  test(`no request to the server or message to the app holds the ${site.name} password, cookie or token`, async ({
    openApp,
  }) => {
    const cart = await CartTest.create(openApp, { site, items: ['milk'] });
    const messages = await recordMessages(cart);
    const requests = recordServerRequests(cart.page);

    await cart.fillCart();

    const [{ cookie, token }] = (await cart.getShopper()).sessions;
    const traffic = JSON.stringify([await Promise.all(requests), messages.filter(message => message.isForApp)]);
    expect(traffic).toMatch(/\/verification".*"type":"message"/);
    expect([site.password, cookie, token, cart.email].filter(secret => traffic.includes(secret))).toEqual([]);
  });
}

test('no script runs on the sign-in page, even after a wrong password', async ({ openApp }) => {
  const cart = await CartTest.create(openApp, { items: ['milk'] });
  const messages = await recordMessages(cart);
  await cart.openCartFill();

  await cart.signIn('wrong-password');
  await cart.frame.getByRole('alert').waitFor();
  await cart.signIn();
  await cart.waitForResult();

  const scriptPaths = messages.filter(({ data }) => data.type === 'runScript').map(({ path }) => path);
  expect([...new Set(scriptPaths)]).toEqual(['/shop/cart']);
});

test('the site’s host name is visible during sign-in', async ({ openApp }) => {
  const cart = await CartTest.create(openApp, { items: ['milk'] });
  const { data: profiles } = await cart.user.api.get('/cart-profiles');

  await cart.openCartFill();

  await cart.frame.getByLabel('Password').waitFor();
  await expect(cart.page.getByText(new URL(profiles[2].signInUrl).host)).toBeVisible();
});
