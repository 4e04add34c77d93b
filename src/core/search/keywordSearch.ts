import { sql } from 'kysely';

import type { Reader } from '@/core/database/transaction';

import { buildLowerIdBound, buildUpperIdBound } from './documentIds';
import { getEntryTexts } from './entryTexts';
import { buildDocumentCondition, type SearchFilter, type SearchRequest } from './searchFilter';
import { createKeywordResult, type SearchResult } from './searchResult';
import { buildMatchExpression, buildTermPattern, parseSearchTerms } from './searchTerms';

/** Entries with every term in their title come before all the others. */
type WindowPosition = { tier: 'title' | 'content'; beforeId?: number };

type KeywordCursor = {
  /** Entries that are ranked, but on no page yet. */
  rankedEntryIds: string[];
  nextWindow: WindowPosition | null;
};

export type KeywordPage = { results: SearchResult[]; nextCursor: KeywordCursor | null };

/** Counting stops here, so that it does not hold up the next keystroke's search. */
export const MAX_MATCH_COUNT = 200;

/** Ranking every match of a common word is slow, so they are ranked this many at a time. */
const WINDOW_SIZE = 50;
const FIRST_PAGE_SIZE = 10;
const PAGE_SIZE = 30;

const FIRST_CURSOR: KeywordCursor = { rankedEntryIds: [], nextWindow: { tier: 'title' } };

export async function getKeywordPage(
  reader: Reader,
  request: SearchRequest,
  cursor: KeywordCursor | null,
): Promise<KeywordPage> {
  const terms = parseSearchTerms(request.query);
  if (terms.length === 0) return { results: [], nextCursor: null };

  const pageSize = cursor ? PAGE_SIZE : FIRST_PAGE_SIZE;
  let { rankedEntryIds, nextWindow } = cursor ?? FIRST_CURSOR;
  while (nextWindow && rankedEntryIds.length <= pageSize) {
    const rankedWindow = await rankWindow(reader, request, nextWindow);
    rankedEntryIds = [...rankedEntryIds, ...rankedWindow.rankedEntryIds];
    nextWindow = rankedWindow.nextWindow;
  }

  const pageEntryIds = rankedEntryIds.slice(0, pageSize);
  const remainingIds = rankedEntryIds.slice(pageSize);
  const texts = await getEntryTexts(reader, pageEntryIds);
  const patterns = terms.map(buildTermPattern);
  return {
    results: pageEntryIds
      .flatMap((entryId) => texts.get(entryId) ?? [])
      .map((text) => createKeywordResult(text, patterns)),
    nextCursor: remainingIds.length > 0 ? { rankedEntryIds: remainingIds, nextWindow } : null,
  };
}

/** Counts up to `MAX_MATCH_COUNT`. */
export async function countKeywordMatches(
  reader: Reader,
  { query, filter }: SearchRequest,
): Promise<number> {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return 0;
  const matches = selectMatches(reader, buildMatchExpression(terms), filter);
  return (await matches.select('id').limit(MAX_MATCH_COUNT).execute()).length;
}

/** Orders the newest matches at `position` by BM25. */
async function rankWindow(
  reader: Reader,
  { query, filter }: SearchRequest,
  { tier, beforeId }: WindowPosition,
): Promise<KeywordCursor> {
  const allTerms = buildMatchExpression(parseSearchTerms(query));
  const inTitle = `title : ${allTerms}`;
  const expression = tier === 'title' ? inTitle : `${allTerms} NOT ${inTitle}`;
  const matches = await selectMatches(reader, expression, { ...filter, beforeId })
    .select(['id', 'entryId', sql<number>`bm25(searchIndex, 5, 1)`.as('score')])
    .orderBy('searchIndex.rowid', 'desc')
    .limit(WINDOW_SIZE)
    .execute();

  const lastId = matches[WINDOW_SIZE - 1]?.id;
  const nextTier: WindowPosition | null = tier === 'title' ? { tier: 'content' } : null;
  // FTS5 negates BM25, so the best match has the lowest score.
  matches.sort((left, right) => left.score - right.score || right.id - left.id);
  return {
    rankedEntryIds: matches.map((match) => match.entryId),
    nextWindow: lastId === undefined ? nextTier : { tier, beforeId: lastId },
  };
}

function selectMatches(
  reader: Reader,
  expression: string,
  { beforeId, ...filter }: SearchFilter & { beforeId?: number },
) {
  const lowerBound = filter.firstDay && buildLowerIdBound(filter.firstDay);
  // FTS5 seeks only to an integer, and a driver may bind a number as a real.
  const upperBound = beforeId
    ? sql<number>`cast(${beforeId} as integer)`
    : filter.lastDay && buildUpperIdBound(filter.lastDay);

  let matches = reader.db
    .selectFrom('searchIndex')
    .crossJoin('searchDocuments')
    .where(sql<boolean>`searchIndex match ${expression}`)
    .whereRef('searchDocuments.id', '=', 'searchIndex.rowid')
    .where(buildDocumentCondition(reader, filter));
  if (lowerBound) matches = matches.where('searchIndex.rowid', '>', lowerBound);
  if (upperBound) matches = matches.where('searchIndex.rowid', '<', upperBound);
  return matches;
}
