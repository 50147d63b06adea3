import { showToast } from '../../src/components/Toast';
import type { PageDownloader, PageResult } from '../../src/platform/recipeSources';

/** Gets the dev server's sample pages, because a browser may not read other sites. */
export class SamplePageDownloader implements PageDownloader {
  constructor(private readonly serverUrl: string) {}

  async downloadPage(url: string): Promise<PageResult> {
    const response = await fetch(`${this.serverUrl}/dev/recipe-pages?url=${encodeURIComponent(url)}`).catch(() => null);
    if (response?.ok) return { outcome: 'downloaded', html: ((await response.json()) as { html: string }).html };
    if (response) showToast('The preview opens only the sample pages in the dev menu.');
    return { outcome: 'failed' };
  }
}
