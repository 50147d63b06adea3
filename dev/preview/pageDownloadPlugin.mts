import axios, { AxiosError } from 'axios';
import type { Connect, Plugin } from 'vite';
import type { PageResult } from '../../src/platform/recipeSources';

const PAGE_TIMEOUT_MS = 15_000;
const MAX_PAGE_BYTES = 5 * 1024 * 1024;

async function downloadPage(url: string): Promise<PageResult> {
  try {
    const signal = AbortSignal.timeout(PAGE_TIMEOUT_MS);
    const { data } = await axios.get<string>(url, { responseType: 'text', maxContentLength: MAX_PAGE_BYTES, signal });
    return { outcome: 'downloaded', html: data };
  } catch (error) {
    if (axios.isCancel(error)) return { outcome: 'timeout' };
    return {
      outcome: error instanceof AxiosError && error.message.includes('maxContentLength') ? 'tooLarge' : 'failed',
    };
  }
}

const handleDownloadRequest: Connect.NextHandleFunction = async (request, response) => {
  // Only the preview's own page on this computer may ask, so that this is no open proxy.
  const isLocal = request.socket.remoteAddress === request.socket.localAddress;
  const isAllowed = isLocal && request.headers['sec-fetch-site'] === 'same-origin';
  const url = new URLSearchParams(request.url?.split('?')[1]).get('url') ?? '';
  response.setHeader('Content-Type', 'application/json');
  response.end(JSON.stringify(isAllowed ? await downloadPage(url) : { outcome: 'failed' }));
};

/** Downloads a recipe page for the preview, as the phone would: a browser may not read other sites. */
export function createPageDownloadPlugin(): Plugin {
  const addRoute = ({ middlewares }: { middlewares: Connect.Server }) =>
    void middlewares.use('/download-page', handleDownloadRequest);
  return { name: 'page-download', configureServer: addRoute, configurePreviewServer: addRoute };
}
