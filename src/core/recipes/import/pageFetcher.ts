/** Downloads the web pages that recipes are imported from. */
export type PageFetcher = {
  /** False in a browser, which may read only the sites that allow cross-origin requests. */
  canFetchAnySite: boolean;
  /** Resolves with the HTML at `url`, or rejects with a `UserError` that names the cause. */
  fetchPage: (url: string) => Promise<string>;
};

export const MAX_PAGE_BYTES = 10 * 1024 * 1024;

export const PAGE_TOO_LARGE_MESSAGE = 'That page is over 10 MB, which is too large to import.';
