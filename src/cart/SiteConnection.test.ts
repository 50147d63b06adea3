import { CART_PROFILE } from '../../test/cartBuilders';
import { SiteConnection } from './SiteConnection';

jest.mock('uuid', () => ({ v4: () => 'request-1' }));

const REQUEST = { method: 'GET', path: '/cart', responseFields: [] };
const RESPONSE = { id: 'request-1', status: 200, json: '{"isValid":true}' };
const SITE_ORIGIN = 'https://shop.example.test';

function createConnection(loadedUrl = CART_PROFILE.cartUrl) {
  const abortController = new AbortController();
  const connection = new SiteConnection(CART_PROFILE, abortController.signal);
  const runScript = jest.fn();
  connection.browserRef.current = { runScript };
  connection.handleLoadEnd(loadedUrl);
  return { connection, runScript, abortController };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a request', () => {
  it('resolves with the page’s response', async () => {
    const { connection } = createConnection();

    const response = connection.sendRequest(REQUEST);
    connection.handleMessage({ url: SITE_ORIGIN, data: JSON.stringify(RESPONSE) });

    await expect(response).resolves.toEqual({ status: 200, body: { isValid: true } });
  });

  it.each([
    ['another origin', 'https://ads.example.test', JSON.stringify(RESPONSE)],
    ['another request', SITE_ORIGIN, JSON.stringify({ ...RESPONSE, id: 'request-0' })],
    ['another shape', SITE_ORIGIN, JSON.stringify({ ...RESPONSE, status: '200' })],
    ['an extra field', SITE_ORIGIN, JSON.stringify({ ...RESPONSE, cookie: 'secret' })],
    ['malformed JSON', SITE_ORIGIN, '{"id":'],
  ])('ignores a message with %s, and times out', async (_, url, data) => {
    const { connection } = createConnection();

    const response = connection.sendRequest(REQUEST);
    connection.handleMessage({ url, data });
    jest.advanceTimersByTime(30_000);

    await expect(response).rejects.toMatchObject({ reason: 'siteUnreachable' });
  });

  it.each([CART_PROFILE.signInUrl, 'https://login.example.test/'])('runs no script on %s', async url => {
    const { connection, runScript } = createConnection(url);

    await expect(connection.sendRequest(REQUEST)).rejects.toMatchObject({ reason: 'signInRequired' });
    expect(runScript).not.toHaveBeenCalled();
  });

  it('runs no script after cancellation', async () => {
    const { connection, runScript, abortController } = createConnection();

    abortController.abort();

    await expect(connection.sendRequest(REQUEST)).rejects.toMatchObject({ reason: 'cancelled' });
    expect(runScript).not.toHaveBeenCalled();
  });

  it.each([
    ['signInRequired', 'the site navigates', ({ connection }) => connection.handleLoadStart()],
    ['siteUnreachable', 'the web view fails', ({ connection }) => connection.handleLoadError()],
    ['cancelled', 'the fill is cancelled', ({ abortController }) => abortController.abort()],
  ])('in flight is rejected as %s when %s', async (reason, _, interruptRequest) => {
    const context = createConnection();

    const response = context.connection.sendRequest(REQUEST);
    interruptRequest(context);

    await expect(response).rejects.toMatchObject({ reason });
  });
});
