import type { PageDownloader, PageResult } from '../../src/platform/recipeSources';

/** Gets a sample page from the dev server, and any other page through the preview's own process. */
export class PreviewPageDownloader implements PageDownloader {
  constructor(private readonly serverUrl: string) {}

  async downloadPage(url: string): Promise<PageResult> {
    const query = `url=${encodeURIComponent(url)}`;
    try {
      const sampleResponse = await fetch(`${this.serverUrl}/dev/recipe-pages?${query}`);
      if (sampleResponse.ok) return { outcome: 'downloaded', html: (await sampleResponse.json()).html };
      return await (await fetch(`/download-page?${query}`)).json();
    } catch {
      return { outcome: 'failed' };
    }
  }
}
