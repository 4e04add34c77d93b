import { referenceTable } from './columns';

export type ReplyRow = {
  id: string;
  entryId: string;
  parentReplyId: string | null;
  createdAt: number;
  editedAt: number | null;
  body: string;
};

export type ReplyTables = { replies: ReplyRow };

export type ReplyDraftRow = {
  /** The id of the reply that is being edited, or `entryId` for a new reply. */
  id: string;
  entryId: string;
  parentReplyId: string | null;
  body: string;
  /** The reply's text when the edit began. */
  baseBody: string | null;
};

export type ReplyDraftTables = { replyDrafts: ReplyDraftRow };

export const REPLIES_SCHEMA = [
  `create table replies (
    id text primary key,
    entryId text not null ${referenceTable('entries')},
    parentReplyId text,
    createdAt integer not null,
    editedAt integer,
    body text not null
  ) strict`,
  `create index repliesByEntry on replies (entryId)`,
  `create table replyDrafts (
    id text primary key,
    entryId text not null references entries (id) on delete cascade,
    parentReplyId text,
    body text not null
  ) strict`,
];

export const REPLY_DRAFT_BASE_SCHEMA = [`alter table replyDrafts add column baseBody text`];
