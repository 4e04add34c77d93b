import { UserError } from '@/core/errors/userError';
import type { PageFetcher } from '@/core/recipes/import/pageFetcher';

/** Serves the HTML that `pages` holds for each URL. */
export function createFakePageFetcher() {
  const pages = new Map<string, string>();
  const fetcher: PageFetcher = {
    canFetchAnySite: true,
    async fetchPage(url) {
      const html = pages.get(url);
      if (html === undefined) throw new UserError('That page could not be loaded.');
      return html;
    },
  };
  return { ...fetcher, pages };
}
