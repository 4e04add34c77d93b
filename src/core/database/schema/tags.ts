import { referenceTable } from './columns';

export type EntryTagRow = { id: string; entryId: string; tagId: string };

export type TagTables = { entryTags: EntryTagRow };

export const TAGS_SCHEMA = [
  `create table entryTags (
    id text primary key,
    entryId text not null ${referenceTable('entries')},
    tagId text not null
  ) strict`,
  `create index entryTagsByEntry on entryTags (entryId, tagId)`,
  `create index entryTagsByTag on entryTags (tagId, entryId)`,
];
