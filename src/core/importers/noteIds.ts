import type { LinkedFile } from './fileLinks';
import {
  deriveEntryId,
  derivePartId,
  toImportedFile,
  toImportedFiles,
  type ImportedFile,
  type ReaderContext,
} from './importedEntry';

/** `keyParts` identify a Markdown note apart from its files. */
type NoteIdentity = { keyParts: unknown[]; sortTime: number; links: readonly LinkedFile[] };

type NoteIds = { id: string; alternateId?: string; files: ImportedFile[] };

/**
 * A note has the same id with and without its files. Where two notes of one import differ in nothing
 * but their files, the second gets an id that includes the file sizes. Journals from before 1.2.0
 * use that id for every note with files.
 */
export function deriveNoteIds(
  { fileSizesByNoteId }: ReaderContext,
  { keyParts, sortTime, links }: NoteIdentity,
): NoteIds {
  const deriveId = (fileSizes: number[]) =>
    deriveEntryId(JSON.stringify([...keyParts, fileSizes]), sortTime);
  const id = deriveId([]);
  if (links.length === 0) return { id, files: [] };

  const sources = links.map((link) => link.source);
  const fileSizes = sources.map((source) => source.byteCount);
  const idWithSizes = deriveId(fileSizes);
  if (!fileSizesByNoteId.has(id)) fileSizesByNoteId.set(id, fileSizes.join());
  if (fileSizesByNoteId.get(id) !== fileSizes.join()) {
    return { id: idWithSizes, files: toImportedFiles(idWithSizes, sources) };
  }

  // The link's position does not depend on which other files were included.
  const files = links
    .filter(({ source }, index) => sources.indexOf(source) === index)
    .map(({ source, position }) =>
      toImportedFile(derivePartId(id, `link/${position}/${source.byteCount}`), source),
    );
  return { id, alternateId: idWithSizes, files };
}
