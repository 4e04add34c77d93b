import { UserError } from '@/core/errors/userError';
import { readText, type PickedFile } from '@/core/files/file';

import { MAX_PAGE_BYTES, PAGE_TOO_LARGE_MESSAGE, type PageFetcher } from './pageFetcher';
import { readRecipe, type PageRecipe } from './readRecipe';
import { findPageUrl } from '../sourceUrl';

export const NO_RECIPE_MESSAGE = 'No recipe found on that page — enter it manually.';

export type PageSource =
  | { type: 'link'; link: string }
  | { type: 'file'; file: PickedFile }
  | { type: 'html'; html: string };

/** Rejects with a `UserError` if the page cannot be loaded or has no recipe. */
export async function loadPageRecipe(
  fetcher: PageFetcher,
  source: PageSource,
): Promise<PageRecipe> {
  const recipe = readRecipe(await loadHtml(fetcher, source));
  if (!recipe) throw new UserError(NO_RECIPE_MESSAGE);
  return recipe;
}

async function loadHtml(fetcher: PageFetcher, source: PageSource): Promise<string> {
  if (source.type === 'html') return source.html;
  if (source.type === 'file') return readSavedPage(source.file);

  const url = findPageUrl(source.link);
  if (!url)
    throw new UserError('Enter a web address, such as example.com/soup.', { field: 'link' });
  return fetcher.fetchPage(url);
}

async function readSavedPage(file: PickedFile): Promise<string> {
  try {
    if (file.byteCount > MAX_PAGE_BYTES) throw new UserError(PAGE_TOO_LARGE_MESSAGE);
    return await readText(file);
  } finally {
    file.dispose();
  }
}
