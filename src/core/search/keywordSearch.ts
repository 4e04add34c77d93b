import { sql } from 'kysely';

import type { Reader } from '@/core/database/transaction';

import { buildLowerIdBound, buildUpperIdBound } from './documentIds';
import { getEntryTexts } from './entryTexts';
import { buildDocumentCondition, type SearchRequest } from './searchFilter';
import { createKeywordResult, type SearchResult } from './searchResult';
import { buildMatchExpression, buildTermPattern, parseSearchTerms } from './searchTerms';

/** Entries with every term in their title come before all the others. */
type WindowPosition = { tier: 'title' | 'content'; beforeId?: number };

export type KeywordCursor = {
  /** Entries that are ranked, but on no page yet. */
  rankedEntryIds: string[];
  nextWindow: WindowPosition | null;
};

export type KeywordPage = {
  results: SearchResult[];
  /** The matches on this page and after it, up to `MAX_MATCH_COUNT` for the first page. */
  matchCount: number;
  nextCursor: KeywordCursor | null;
};

/** Ranking every match of a common word is slow, so they are ranked this many at a time. */
const WINDOW_SIZE = 100;
const FIRST_PAGE_SIZE = 12;
const PAGE_SIZE = 30;

export const MAX_MATCH_COUNT = WINDOW_SIZE;

const FIRST_CURSOR: KeywordCursor = { rankedEntryIds: [], nextWindow: { tier: 'title' } };

export async function getKeywordPage(
  reader: Reader,
  request: SearchRequest,
  cursor: KeywordCursor | null,
): Promise<KeywordPage> {
  const terms = parseSearchTerms(request.query);
  if (terms.length === 0) return { results: [], matchCount: 0, nextCursor: null };

  let { rankedEntryIds, nextWindow } = cursor ?? FIRST_CURSOR;
  while (nextWindow && rankedEntryIds.length < WINDOW_SIZE) {
    const window = await rankWindow(reader, request, nextWindow);
    rankedEntryIds = [...rankedEntryIds, ...window.rankedEntryIds];
    nextWindow = window.nextWindow;
  }

  const pageEntryIds = rankedEntryIds.slice(0, cursor ? PAGE_SIZE : FIRST_PAGE_SIZE);
  const remainingIds = rankedEntryIds.slice(pageEntryIds.length);
  const texts = await getEntryTexts(reader, pageEntryIds);
  const patterns = terms.map(buildTermPattern);
  return {
    results: pageEntryIds
      .flatMap((entryId) => texts.get(entryId) ?? [])
      .map((text) => createKeywordResult(text, patterns)),
    matchCount: Math.min(rankedEntryIds.length, MAX_MATCH_COUNT),
    nextCursor: remainingIds.length > 0 ? { rankedEntryIds: remainingIds, nextWindow } : null,
  };
}

/** Orders the newest matches at `position` by BM25. */
async function rankWindow(
  reader: Reader,
  request: SearchRequest,
  position: WindowPosition,
): Promise<KeywordCursor> {
  const matches = await selectWindow(reader, request, position).execute();
  const beforeId = matches[WINDOW_SIZE - 1]?.id;
  const nextTier: WindowPosition | null = position.tier === 'title' ? { tier: 'content' } : null;
  // FTS5 negates BM25, so the best match has the lowest score.
  matches.sort((left, right) => left.score - right.score || right.id - left.id);
  return {
    rankedEntryIds: matches.map((match) => match.entryId),
    nextWindow: beforeId === undefined ? nextTier : { tier: position.tier, beforeId },
  };
}

function selectWindow(reader: Reader, { query, filter }: SearchRequest, position: WindowPosition) {
  const allTerms = buildMatchExpression(parseSearchTerms(query));
  const expression =
    position.tier === 'title' ? `title : ${allTerms}` : `${allTerms} NOT title : ${allTerms}`;
  const lowerBound = filter.firstDay && buildLowerIdBound(filter.firstDay);
  const upperBound = position.beforeId
    ? sql<number>`cast(${position.beforeId} as integer)`
    : filter.lastDay && buildUpperIdBound(filter.lastDay);

  let matches = reader.db
    .selectFrom('searchIndex')
    .crossJoin('searchDocuments')
    .select(['id', 'entryId', sql<number>`bm25(searchIndex, 5, 1)`.as('score')])
    .where(sql<boolean>`searchIndex match ${expression}`)
    .whereRef('searchDocuments.id', '=', 'searchIndex.rowid')
    .where(buildDocumentCondition(reader, filter));
  if (lowerBound) matches = matches.where('searchIndex.rowid', '>', lowerBound);
  if (upperBound) matches = matches.where('searchIndex.rowid', '<', upperBound);
  return matches.orderBy('searchIndex.rowid', 'desc').limit(WINDOW_SIZE);
}
