import { createRef } from 'react';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';
import type { SiteBrowserHandle, SiteMessage } from '../platform/siteBrowser';
import type { CartProfileDto } from '../services/generated';
import { CartError } from './CartError';
import { isScriptAllowed, isSiteOrigin } from './pageAddress';
import { createRequestScript, type PageRequest } from './requestScript';
import { waitForState } from './waitForState';

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_MESSAGE_LENGTH = 2_000_000;

const messageSchema = z.strictObject({ id: z.string(), status: z.number().int(), json: z.string() });

interface PageResponse {
  status: number;
  body: unknown;
}

interface ConnectionState {
  /** The page that the browser is mounted on. Each `index` needs a new browser. */
  requestedPage: { url: string; index: number } | null;
  /** Null while a page is loading. */
  loadedUrl: string | null;
  loadCount: number;
  hasLoadFailed: boolean;
  lastResponse: (PageResponse & { id: string }) | null;
}

function parseMessage(data: string): ConnectionState['lastResponse'] {
  try {
    const { id, status, json } = messageSchema.parse(JSON.parse(data));
    return { id, status, body: JSON.parse(json) };
  } catch {
    return null;
  }
}

/** Follows the browser's page and sends one request at a time from inside it. */
export class SiteConnection {
  readonly browserRef = createRef<SiteBrowserHandle>();
  readonly store = createStore<ConnectionState>(() => ({
    requestedPage: null,
    loadedUrl: null,
    loadCount: 0,
    hasLoadFailed: false,
    lastResponse: null,
  }));
  private handledLoadCount = 0;

  constructor(
    private readonly profile: CartProfileDto,
    private readonly signal: AbortSignal,
  ) {}

  openPage(url: string): void {
    this.store.setState(({ requestedPage }) => ({
      requestedPage: { url, index: (requestedPage?.index ?? 0) + 1 },
      loadedUrl: null,
    }));
  }

  handleLoadStart(): void {
    this.store.setState({ loadedUrl: null });
  }

  handleLoadEnd(url: string): void {
    this.store.setState(({ loadCount }) => ({ loadedUrl: url, loadCount: loadCount + 1 }));
  }

  handleLoadError(): void {
    this.store.setState({ hasLoadFailed: true });
  }

  /** Any frame of any page can post a message, so one from another origin or of another shape is dropped. */
  handleMessage({ url, data }: SiteMessage): void {
    if (!isSiteOrigin(this.profile, url) || data.length > MAX_MESSAGE_LENGTH) return;
    const lastResponse = parseMessage(data);
    if (lastResponse) this.store.setState({ lastResponse });
  }

  /** Resolves once a page has loaded that no earlier call resolved for. */
  async waitForNextPage(): Promise<void> {
    this.handledLoadCount = await waitForState(
      this.store,
      ({ loadedUrl, loadCount }) => {
        this.assertLoadSucceeded();
        return loadedUrl !== null && loadCount > this.handledLoadCount ? loadCount : undefined;
      },
      { signal: this.signal },
    );
  }

  async sendRequest(request: PageRequest): Promise<PageResponse> {
    if (this.signal.aborted) throw new CartError('cancelled', 'The connection is closed');
    this.assertScriptAllowed();
    const id = createUuid();
    this.browserRef.current?.runScript(createRequestScript(id, this.profile, request));
    return waitForState(
      this.store,
      ({ lastResponse }) => {
        if (lastResponse?.id === id) return { status: lastResponse.status, body: lastResponse.body };
        this.assertScriptAllowed();
        return undefined;
      },
      { signal: this.signal, timeoutMs: REQUEST_TIMEOUT_MS },
    );
  }

  private assertLoadSucceeded(): void {
    if (this.store.getState().hasLoadFailed) throw new CartError('siteUnreachable', 'The page failed to load');
  }

  /** A site that navigates by itself during a fill is usually sending the person to sign in. */
  private assertScriptAllowed(): void {
    this.assertLoadSucceeded();
    const { loadedUrl } = this.store.getState();
    if (loadedUrl === null || !isScriptAllowed(this.profile, loadedUrl)) {
      throw new CartError('signInRequired', 'The current page is loading, is a sign-in page or has another origin');
    }
  }
}
