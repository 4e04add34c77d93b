import type { PageFetcher } from '@/core/recipes/import/pageFetcher';

export function createPageFetcher({
  canFetchAnySite,
}: Pick<PageFetcher, 'canFetchAnySite'>): PageFetcher {
  return {
    canFetchAnySite,
    async fetchPage(url) {
      // Keeps axios out of the startup bundle.
      const { downloadPage } = await import('./downloadPage');
      return downloadPage(url, { canFetchAnySite });
    },
  };
}
