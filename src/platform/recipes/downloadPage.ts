import axios, { isAxiosError } from 'axios';

import { UserError } from '@/core/errors/userError';
import { MAX_PAGE_BYTES, PAGE_TOO_LARGE_MESSAGE } from '@/core/recipes/import/pageFetcher';

const TIMEOUT_MS = 10_000;

type DownloadOptions = { canFetchAnySite: boolean; timeoutMs?: number };

/** Sends no cookies, and aborts once the response exceeds `MAX_PAGE_BYTES`. */
export async function downloadPage(
  url: string,
  { canFetchAnySite, timeoutMs = TIMEOUT_MS }: DownloadOptions,
): Promise<string> {
  const sizeLimit = new AbortController();
  try {
    const response = await axios.get<string>(url, {
      headers: { Accept: 'text/html,application/xhtml+xml' },
      responseType: 'text',
      timeout: timeoutMs,
      withCredentials: false,
      signal: sizeLimit.signal,
      // The XMLHttpRequest adapter ignores `maxContentLength`.
      onDownloadProgress({ loaded, total = 0 }) {
        if (Math.max(loaded, total) > MAX_PAGE_BYTES) sizeLimit.abort();
      },
    });
    return response.data;
  } catch (cause) {
    const message = sizeLimit.signal.aborted
      ? PAGE_TOO_LARGE_MESSAGE
      : describeFailure(cause, canFetchAnySite);
    throw new UserError(message, { cause });
  }
}

function describeFailure(error: unknown, canFetchAnySite: boolean): string {
  const { code, response } = isAxiosError(error) ? error : {};
  if (response?.status === 404) return 'The site has no page at that address. Check the link.';
  if (response)
    return 'The site refused to send that page. Save it from a browser and choose the file.';
  if (code === 'ECONNABORTED') return 'The site took too long to answer. Try again.';
  // A browser reports a cross-origin refusal and a lost connection as the same error.
  return canFetchAnySite
    ? 'That site could not be reached. Check the link and your connection.'
    : 'This browser is offline, or may not read that site. Choose the saved page or paste its source.';
}
