import { listTokens, SEPARATOR_CHARACTER, TOKEN_CHARACTER } from './foldText';

/** Tokens that must be adjacent. With `isPrefix`, the last may be the start of a longer token. */
export type SearchTerm = { tokens: string[]; isPrefix: boolean; isQuoted: boolean };

export const MAX_QUERY_LENGTH = 200;

// A phone's keyboard replaces straight quotes with those of its language.
const TERM_PATTERN = /["“”„«»「]([^"“”„«»」]*)["“”„«»」]?|\S+/g;

/** A term that ends like this is complete: a closed phrase, `c++`, `c#` or `100%`. */
const COMPLETE_ENDING = /["“”„«»」+#%\s]$/;

/** Splits what was typed into words and quoted phrases. Nothing else is syntax. */
export function parseSearchTerms(query: string): SearchTerm[] {
  return [...query.matchAll(TERM_PATTERN)]
    .map(([text, phrase]) => ({
      tokens: listTokens(text),
      isPrefix: !COMPLETE_ENDING.test(text),
      isQuoted: phrase !== undefined,
    }))
    .filter((term) => term.tokens.length > 0);
}

/** The FTS5 query for documents that have all of `terms`. A token cannot contain a quote. */
export function buildMatchExpression(terms: readonly SearchTerm[]): string {
  const conditions = terms.map(({ tokens, isPrefix }) => {
    const phrase = `"${tokens.join(' ')}"`;
    // A whole word matches both sides, so BM25 ranks "car" above "carpet".
    return isPrefix ? `(${phrase} OR ${phrase}*)` : phrase;
  });
  return `(${conditions.join(' AND ')})`;
}

/** Finds in folded text what FTS5 finds for `term`, up to the end of the last token. */
export function buildTermPattern({ tokens, isPrefix }: SearchTerm): RegExp {
  const phrase = tokens.join(`${SEPARATOR_CHARACTER}+`);
  const ending = isPrefix ? `${TOKEN_CHARACTER}*` : `(?!${TOKEN_CHARACTER})`;
  return new RegExp(`(?<!${TOKEN_CHARACTER})${phrase}${ending}`, 'g');
}
