import { referenceTable } from './columns';

export type AttachmentRow = {
  id: string;
  entryId: string;
  /** The key in the file store. Rows may share a file, and it may not be on this device yet. */
  fileId: string;
  fileName: string;
  mimeType: string;
  byteCount: number;
  /** Width divided by height, upright. Like the next two columns, it is null if unknown. */
  aspectRatio: number | null;
  durationMs: number | null;
  /** The base64 of a PNG of a few pixels, which is shown until the thumbnail has loaded. */
  placeholderPng: string | null;
  sortKey: string;
};

/** A file that may have lost its last reference, and the earliest time to remove it. */
export type FileRemovalRow = { fileId: string; dueAt: number };

export type AttachmentTables = { attachments: AttachmentRow };

export type FileRemovalTables = { fileRemovals: FileRemovalRow };

export const ATTACHMENTS_SCHEMA = [
  `create table attachments (
    id text primary key,
    entryId text not null ${referenceTable('entries')},
    fileId text not null,
    fileName text not null,
    mimeType text not null,
    byteCount integer not null,
    aspectRatio real,
    durationMs integer,
    placeholderPng text,
    sortKey text not null
  ) strict`,
  `create index attachmentsByEntry on attachments (entryId)`,
  `create index attachmentsByFile on attachments (fileId)`,
  `create table fileRemovals (fileId text primary key, dueAt integer not null) strict`,
  // Triggers queue a file in the transaction that drops a reference, so a crash cannot skip it.
  `create trigger queueAttachmentFile after delete on attachments begin
    insert or replace into fileRemovals values (old.fileId, 0);
  end`,
  `create trigger queueDraftFiles after delete on drafts begin
    insert or replace into fileRemovals
    select value ->> 'fileId', 0 from json_each(old.edit, '$.document.attachments');
  end`,
];
