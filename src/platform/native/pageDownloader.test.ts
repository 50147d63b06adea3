import { configureApiClient } from '../../services/apiClient';
import { pageDownloader } from './pageDownloader';

let request;

/** Has React Native's default for `withCredentials`. */
class FakeXmlHttpRequest {
  withCredentials = true;
  headers = {};
  isAborted = false;
  open = (_method, url) => (this.url = url);
  setRequestHeader = (name, value) => (this.headers[name] = value);
  send = jest.fn();
  abort = () => (this.isAborted = true);
  respond = (status, responseText) => Object.assign(this, { status, responseText }).onload();
}

const downloadPage = (url = 'https://kitchen.example/dal') => pageDownloader.downloadPage(url);

beforeEach(() => {
  jest.useFakeTimers();
  request = new FakeXmlHttpRequest();
  global.XMLHttpRequest = jest.fn(() => request);
});

it('returns the page', async () => {
  const result = downloadPage();

  request.respond(200, '<h1>Dal</h1>');

  expect(await result).toEqual({ outcome: 'downloaded', html: '<h1>Dal</h1>' });
});

it('sends neither the session token nor cookies', () => {
  configureApiClient({ serverUrl: 'https://kitchen.example', getToken: () => 'secret', onUnauthorized: jest.fn() });

  void downloadPage();

  expect(request.headers).toEqual({ Accept: 'text/html,application/xhtml+xml' });
  expect(request.withCredentials).toBe(false);
});

it('requests a clear-text address over HTTPS', () => {
  void downloadPage('http://kitchen.example/dal');

  expect(request.url).toBe('https://kitchen.example/dal');
});

it.each([401, 404, 503])('fails on status %d', async status => {
  const result = downloadPage();

  request.respond(status, 'No');

  expect(await result).toEqual({ outcome: 'failed' });
});

it('aborts after 15 seconds, even while data arrives', async () => {
  const result = downloadPage();

  jest.advanceTimersByTime(14_000);
  request.onprogress({ loaded: 100, total: -1 });
  jest.advanceTimersByTime(1000);

  expect([await result, request.isAborted]).toEqual([{ outcome: 'timeout' }, true]);
});

it.each([
  ['declared', { loaded: 100, total: 6_000_000 }],
  ['received', { loaded: 6_000_000, total: -1 }],
])('aborts when the %s size is over 5 MB', async (_, progress) => {
  const result = downloadPage();

  request.onprogress(progress);

  expect([await result, request.isAborted]).toEqual([{ outcome: 'tooLarge' }, true]);
});
