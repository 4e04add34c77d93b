import { referenceTable } from './columns';

export type AttachmentRow = {
  id: string;
  entryId: string;
  fileId: string;
  fileName: string;
  sortKey: string;
};

export type AttachmentTables = { attachments: AttachmentRow };

export const ATTACHMENTS_SCHEMA = [
  `create table attachments (
    id text primary key,
    entryId text not null ${referenceTable('entries')},
    fileId text not null,
    fileName text not null,
    sortKey text not null
  ) strict`,
  `create index attachmentsByEntry on attachments (entryId)`,
];
