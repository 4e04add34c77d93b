import { storeAttachmentFile } from '@/core/attachments/attachFiles';
import { appendAttachment } from '@/core/attachments/attachments';
import { createEntryRow } from '@/core/entries/entry';
import { createDocument, insertDocuments } from '@/core/entries/entryDocument';

/** Stores `files`, and returns an unsaved document that has them attached. */
export async function createDocumentWithFiles(services, files, values = {}) {
  const { clock, generateId } = services;
  let document = createDocument(createEntryRow(generateId(), clock.now(), values));
  for (const file of files) {
    document = appendAttachment(document, generateId(), await storeAttachmentFile(services, file));
  }
  return document;
}

/** Inserts an entry with `files` attached, and returns its document. */
export async function addEntryWithFiles(services, files, values = {}) {
  const document = await createDocumentWithFiles(services, files, values);
  await services.database.write((writer) => insertDocuments(writer, [document]));
  return document;
}
