import { referenceTable } from './columns';

export type ReplyRow = {
  id: string;
  entryId: string;
  parentReplyId: string | null;
  createdAt: number;
  body: string;
};

export type ReplyTables = { replies: ReplyRow };

export const REPLIES_SCHEMA = [
  `create table replies (
    id text primary key,
    entryId text not null ${referenceTable('entries')},
    parentReplyId text,
    createdAt integer not null,
    body text not null
  ) strict`,
  `create index repliesByEntry on replies (entryId)`,
];
