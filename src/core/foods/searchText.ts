import { sql, type SqlBool } from 'kysely';

import type { Food } from './food';

const MAX_QUERY_WORDS = 12;

// Without these endings, "eggs" finds "egg" and "cherry" finds "cherries".
const INFLECTED_WORD_PATTERN = /^(.{3,}?)(ies|es|s|y)$/;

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
  const conditions = listQueryStems(query).map((stem) => sql`instr(searchText, ${stem}) > 0`);
  return sql<SqlBool>`(${sql.join(conditions, sql` and `)})`;
}

/** Orders by the first word of `query`: at the start of the text, then of a word. Shortest first. */
export function rankSearchText(query: string) {
  const [firstStem = ''] = listQueryStems(query);
  const position = sql`instr(' ' || searchText, ' ' || ${firstStem})`;
  return sql`${position} != 1, ${position} = 0, length(searchText), searchText`;
}

function listQueryStems(query: string): string[] {
  const words = normalizeFoodText(query).split(' ').slice(0, MAX_QUERY_WORDS);
  return words.map((word) => word.replace(INFLECTED_WORD_PATTERN, '$1'));
}
