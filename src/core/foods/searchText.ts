import { sql, type SqlBool } from 'kysely';

import type { Food } from './food';

const MAX_QUERY_WORDS = 12;

/** Lowercases `text`, removes its accents and reduces its punctuation to single spaces. */
export function normalizeFoodText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[\s,;:()[\]"/&+-]+/g, ' ')
    .trim();
}

export function getFoodSearchText({ name, brand }: Pick<Food, 'name' | 'brand'>): string {
  return normalizeFoodText(`${name} ${brand}`);
}

/** A condition: the `searchText` column contains every word of `query`, in any order. */
export function matchSearchText(query: string) {
  const words = normalizeFoodText(query).split(' ').slice(0, MAX_QUERY_WORDS);
  const conditions = words.map((word) => sql`instr(searchText, ${word}) > 0`);
  return sql<SqlBool>`(${sql.join(conditions, sql` and `)})`;
}

/** An ordering: texts that start with `query`, then those with a word that does, shortest first. */
export function rankSearchText(query: string) {
  const position = sql`instr(' ' || searchText, ${` ${normalizeFoodText(query)}`})`;
  return sql`${position} != 1, ${position} = 0, length(searchText), searchText`;
}
