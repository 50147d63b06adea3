import type { PageDownloader, PageResult } from '../recipeSources';

const DOWNLOAD_TIMEOUT_MS = 15_000;
/** The server's limit for a recipe page. */
const MAX_PAGE_BYTES = 5 * 1024 * 1024;

/** Uses its own request, not the API client, so the session token cannot reach the site. */
function downloadPage(url: string): Promise<PageResult> {
  return new Promise(resolve => {
    const request = new XMLHttpRequest();
    const timer = setTimeout(() => abortRequest('timeout'), DOWNLOAD_TIMEOUT_MS);

    function finishRequest(result: PageResult) {
      clearTimeout(timer);
      resolve(result);
    }

    function abortRequest(outcome: 'timeout' | 'tooLarge') {
      finishRequest({ outcome });
      request.abort();
    }

    request.onprogress = ({ loaded, total }) => {
      if (Math.max(loaded, total) > MAX_PAGE_BYTES) abortRequest('tooLarge');
    };
    request.onload = () => {
      const isSuccessful = request.status >= 200 && request.status < 300;
      finishRequest(isSuccessful ? { outcome: 'downloaded', html: request.responseText } : { outcome: 'failed' });
    };
    request.onerror = () => finishRequest({ outcome: 'failed' });
    // Release builds refuse clear-text traffic.
    request.open('GET', url.replace(/^http:/i, 'https:'));
    // React Native's default is true, which sends and stores cookies.
    request.withCredentials = false;
    request.setRequestHeader('Accept', 'text/html,application/xhtml+xml');
    request.send();
  });
}

export const pageDownloader: PageDownloader = { downloadPage };
