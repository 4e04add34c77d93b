import { readFileSync } from 'node:fs';

import { createWordTableEmbedder } from '@/core/embeddings/wordTableEmbedder';
import { createEntryRow } from '@/core/entries/entry';
import { createDocument, insertDocuments } from '@/core/entries/entryDocument';
import { getKeywordPage } from '@/core/search/keywordSearch';
import { embedNextBatch } from '@/core/search/meaning/backgroundEmbedding';
import { listRelatedResults } from '@/core/search/meaning/relatedResults';
import { createShortlist } from '@/core/search/meaning/shortlist';
import { loadSignatureIndex } from '@/core/search/meaning/signatureIndex';

/** `services` with the word table that the app ships in place of the fake embedder. */
export function withShippedEmbedder(services) {
  const { buffer } = new Uint8Array(readFileSync('assets/embeddings/wordTable.bin'));
  const embedder = createWordTableEmbedder(buffer);
  return { ...services, loadEmbedder: async () => embedder };
}

/** Inserts an entry for each set of column values in one transaction, and returns their rows. */
export async function addEntries({ database, clock, generateId }, valueSets) {
  const entries = valueSets.map((values) => createEntryRow(generateId(), clock.now(), values));
  const documents = entries.map((entry) => createDocument(entry));
  await database.write((writer) => insertDocuments(writer, documents));
  return entries;
}

/** Empties the embedding queue, and returns the number of entries that were in it. */
export async function embedAllEntries(services) {
  const entryCount = await embedNextBatch(services);
  return entryCount === 0 ? 0 : entryCount + (await embedAllEntries(services));
}

/** The results on every page. */
export async function searchByKeyword({ database }, query, { viewer, ...filter } = {}) {
  const results = [];
  let cursor = null;
  do {
    const readPage = (reader) => getKeywordPage(reader, { query, filter }, cursor);
    const page = await database.read(readPage, { viewer });
    results.push(...page.results);
    cursor = page.nextCursor;
  } while (cursor);
  return results;
}

export async function searchByMeaning(services, query, { viewer, ...filter } = {}) {
  const index = await loadSignatureIndex(services);
  const shortlist = index && (await createShortlist(index, query));
  if (!shortlist) return [];
  const readResults = (reader) => listRelatedResults(reader, { query, filter }, shortlist);
  return services.database.read(readResults, { viewer });
}

export function getTitles(results) {
  return results.map(({ entry }) => entry.title);
}

/** The text of `segments`, with each match in square brackets. */
export function formatSegments(segments) {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}
