import type { Reader } from '@/core/database/transaction';
import { isValidFileId } from '@/core/files/fileStore';

/** The query for the distinct `fileId` of every file that a journal row refers to. */
export function selectJournalFiles({ db }: Reader) {
  const templateFiles = db.selectFrom('templateFiles').select('fileId');
  return db.selectFrom('attachments').select('fileId').union(templateFiles);
}

/** Includes the files of hidden entries, and files that have not reached this device yet. */
export async function listJournalFileIds(reader: Reader): Promise<string[]> {
  const files = await selectJournalFiles(reader).execute();
  return files.map((file) => file.fileId).filter(isValidFileId);
}
