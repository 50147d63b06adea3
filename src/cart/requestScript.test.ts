import { runInNewContext } from 'node:vm';
import { CART_PROFILE } from '../../test/cartBuilders';
import { createRequestScript } from './requestScript';

const REQUEST = { method: 'GET', path: '/cart', responseFields: ['lines', 'name'] };

/** Runs the script in a stand-in for the site's page. Returns that page's `fetch` and the messages that it posted. */
async function runScript({
  url = CART_PROFILE.cartUrl,
  request = {},
  profile = {},
  respond = () => Response.json({}),
}) {
  const messages = [];
  const page = {
    location: new URL(url),
    document: { cookie: 'theme=dark; XSRF-TOKEN=csrf%3Dsecret' },
    localStorage: { getItem: name => (name === 'token' ? 'bearer-secret' : null) },
    fetch: jest.fn(async () => respond()),
    window: { ReactNativeWebView: { postMessage: data => messages.push(JSON.parse(data)) } },
  };
  runInNewContext(createRequestScript('request-1', { ...CART_PROFILE, ...profile }, { ...REQUEST, ...request }), page);
  await new Promise(setImmediate);
  return { fetch: page.fetch, messages };
}

describe('the request script', () => {
  it('sends the bearer token from local storage', async () => {
    const { fetch } = await runScript({});

    expect(fetch.mock.calls).toMatchObject([
      ['https://api.example.test/cart', { headers: { Authorization: 'Bearer bearer-secret' }, redirect: 'manual' }],
    ]);
  });

  it('copies the CSRF cookie into its header', async () => {
    const credential = { source: 'cookie', name: 'XSRF-TOKEN', header: 'X-XSRF-TOKEN' };

    const { fetch } = await runScript({ profile: { credential } });

    expect(fetch.mock.calls[0][1]).toMatchObject({
      headers: { 'X-XSRF-TOKEN': 'csrf=secret' },
      credentials: 'include',
    });
  });

  it('posts only the requested fields', async () => {
    const body = { token: 'bearer-secret', lines: [{ name: 'Milk', signature: 'secret' }] };

    const { messages } = await runScript({ respond: () => Response.json(body) });

    expect(messages).toEqual([{ id: 'request-1', status: 200, json: '{"lines":[{"name":"Milk"}]}' }]);
  });

  it.each([
    ['a bare string', () => Response.json('bearer-secret'), 200],
    ['a page of HTML', () => new Response('<p>bearer-secret</p>'), 200],
    ['an error', () => Response.json({ name: 'bearer-secret' }, { status: 500 }), 500],
    ['a redirect', () => ({ type: 'opaqueredirect', status: 0 }), 302],
    ['a network failure', () => Promise.reject(new Error('bearer-secret')), 0],
  ])('posts no body for %s', async (_, respond, status) => {
    const { messages } = await runScript({ respond });

    expect(messages).toEqual([{ id: 'request-1', status, json: 'null' }]);
  });

  it('passes product text as data', async () => {
    const body = { productId: 'Sam’s "best" \\ `${fetch()}` \'); </script>\u2028\n$& jam' };

    const { fetch } = await runScript({ request: { method: 'POST', body } });

    expect(fetch.mock.calls.map(([, options]) => JSON.parse(options.body))).toEqual([body]);
  });

  it.each(['https://shop.example.test/Login', 'https://other.test/cart'])('does nothing on %s', async url => {
    const { fetch, messages } = await runScript({ url });

    expect([fetch.mock.calls, messages]).toEqual([[], []]);
  });
});
