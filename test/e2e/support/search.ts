import { getTextbox } from './actions';

export function getSearchBox(page) {
  return getTextbox(page, 'Search everything');
}

export function getResults(page) {
  return page.getByRole('region', { name: 'Search results' }).getByRole('article');
}
