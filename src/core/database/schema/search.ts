import type { Flag } from './columns';

/** An entry's key in the search tables. Ids are in order of the entry's day: see `documentIds.ts`. */
export type SearchDocumentRow = { id: number; entryId: string };

/** `rowid` is the document id. Both texts have passed through `foldText`. */
export type SearchIndexRow = { rowid: number; title: string; content: string };

export type EmbeddingRow = {
  /** Never reused, so it identifies one revision of the document's text. */
  id: number;
  documentId: number;
  /** Null until the document has been embedded. */
  blockId: number | null;
};

/** The passage signatures of many documents, since reading one row for each would be slow. */
export type SignatureBlockRow = { id: number; modelId: string; records: Uint8Array };

/** Derived from the journal by `updateSearchIndex`, and never synced. */
export type SearchTables = {
  searchDocuments: SearchDocumentRow;
  searchIndex: SearchIndexRow;
  embeddings: EmbeddingRow;
  signatureBlocks: SignatureBlockRow;
  /** Has a row while `searchIndex` awaits a compaction. */
  searchCompaction: { id: 1; isStarted: Flag };
};

export const SEARCH_SCHEMA = [
  `create table searchDocuments (id integer primary key, entryId text not null unique) strict`,
  // Without the prefix index, a first keystroke would merge the postings of thousands of words.
  `create virtual table searchIndex using fts5 (title, content, tokenize = 'ascii', prefix = '1')`,
  // By default, FTS5 keeps deleted words in the file until it next merges their segment.
  `insert into searchIndex (searchIndex, rank) values ('secure-delete', 1)`,
  `create table embeddings (
    id integer primary key autoincrement,
    documentId integer not null unique,
    blockId integer
  ) strict`,
  `create index pendingEmbeddings on embeddings (documentId) where blockId is null`,
  `create table signatureBlocks (
    id integer primary key,
    modelId text not null,
    records blob not null
  ) strict`,
];

export const SEARCH_COMPACTION_SCHEMA = [
  `create table searchCompaction (id integer primary key, isStarted integer not null) strict`,
  // By default, FTS5 merges 16 waiting segments at once, inside whichever write comes next.
  `insert into searchIndex (searchIndex, rank) values ('crisismerge', 400)`,
];
