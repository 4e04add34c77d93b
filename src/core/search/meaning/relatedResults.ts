import { sql } from 'kysely';

import { groupByKey } from '@/core/collections/arrays';
import type { Reader } from '@/core/database/transaction';
import type { PassageCandidate } from '@/core/embeddings/signatures';
import { computeDotProduct } from '@/core/embeddings/vectors';

import { getEntryTexts, type EntrySummary, type EntryText } from '../entryTexts';
import { buildDocumentCondition, type SearchRequest } from '../searchFilter';
import { createMeaningResult, type SearchResult } from '../searchResult';
import { buildMatchExpression, parseSearchTerms } from '../searchTerms';
import { listEntryPassages, type Passage } from './entryPassages';
import type { Shortlist } from './shortlist';

type PassageMatch = {
  entry: EntrySummary;
  passage: Passage;
  vector: Float32Array;
  similarity: number;
};

/** The cosine below which a passage is not shown. docs/search-model.md has its effect on recall. */
const MIN_SIMILARITY = 0.2;
/** Passages this close to each other are repeats, such as a routine's entries or a table's rows. */
const REPEAT_SIMILARITY = 0.85;
const MAX_RELATED_COUNT = 10;
const RERANKED_ENTRY_COUNT = 150;
const RERANKED_PASSAGES_PER_ENTRY = 4;

/** The shortlisted entries that are closest in meaning, without those that match by keyword. */
export async function listRelatedResults(
  reader: Reader,
  request: SearchRequest,
  shortlist: Shortlist,
): Promise<SearchResult[]> {
  const candidatesById = groupByKey(shortlist.candidates, (candidate) => candidate.embeddingId);
  const embeddings = await listEligibleEmbeddings(reader, request, [...candidatesById.keys()]);
  const entryIds = embeddings.map((embedding) => embedding.entryId);
  const texts = await getEntryTexts(reader, entryIds);

  const matches = embeddings
    .flatMap(({ id, entryId }) => {
      const text = texts.get(entryId);
      return (text && findClosestPassage(text, candidatesById.get(id) ?? [], shortlist)) ?? [];
    })
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort(compareBySimilarity);
  return pickVariedMatches(matches).map(({ entry, passage }) =>
    createMeaningResult(entry, passage),
  );
}

/** Takes the first of `matches`, but a repeat of an earlier one only if nothing else is left. */
function pickVariedMatches(matches: readonly PassageMatch[]): PassageMatch[] {
  const distinctMatches: PassageMatch[] = [];
  const repeats: PassageMatch[] = [];
  for (const match of matches) {
    if (distinctMatches.length === MAX_RELATED_COUNT) break;
    const isRepeat = distinctMatches.some(
      ({ vector }) => computeDotProduct(vector, match.vector) >= REPEAT_SIMILARITY,
    );
    (isRepeat ? repeats : distinctMatches).push(match);
  }
  return [...distinctMatches, ...repeats].slice(0, MAX_RELATED_COUNT);
}

/** The first of `embeddingIds` whose entries may be shown. The cross joins keep their order. */
async function listEligibleEmbeddings(
  reader: Reader,
  { query, filter }: SearchRequest,
  embeddingIds: readonly number[],
) {
  const keywordExpression = buildMatchExpression(parseSearchTerms(query));
  const { rows } = await sql<{ id: number; entryId: string }>`
    select embeddings.id, searchDocuments.entryId
    from json_each(${JSON.stringify(embeddingIds)}) as candidate
    cross join embeddings on embeddings.id = candidate.value
    cross join searchDocuments on searchDocuments.id = embeddings.documentId
    where documentId not in (select rowid from searchIndex(${keywordExpression}))
      and ${buildDocumentCondition(reader, filter)}
    limit ${sql.lit(RERANKED_ENTRY_COUNT)}`.execute(reader.db);
  return rows;
}

function findClosestPassage(
  text: EntryText,
  candidates: readonly PassageCandidate[],
  { embedder, queryVector }: Shortlist,
): PassageMatch | undefined {
  const passages = listEntryPassages(text);
  return candidates
    .slice(0, RERANKED_PASSAGES_PER_ENTRY)
    .flatMap(({ passageIndex }) => passages[passageIndex] ?? [])
    .flatMap((passage) => {
      const vector = embedder.embed(passage.embeddedText);
      if (!vector) return [];
      const similarity = computeDotProduct(vector, queryVector);
      return { entry: text.entry, passage, vector, similarity };
    })
    .sort(compareBySimilarity)
    .at(0);
}

function compareBySimilarity(left: PassageMatch, right: PassageMatch): number {
  return right.similarity - left.similarity;
}
