import { getIds } from '@/core/collections/arrays';
import type { Reader } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';

import type { ImportedEntry } from './importedEntry';
import type { ImportRun } from './importRun';

type RowStatuses = Map<string, 'live' | 'deleted'>;

/** Returns the entries of `batch` that the journal lacks, and counts the others in `run`. */
export async function selectNewEntries(
  reader: Reader,
  batch: readonly ImportedEntry[],
  { counts, problemLog, restoresDeleted }: ImportRun,
): Promise<ImportedEntry[]> {
  const statuses = await getRowStatuses(reader, batch);
  const newEntries: ImportedEntry[] = [];
  for (const imported of batch) {
    const status = statuses.get(imported.entry.id) ?? getAlternateStatus(statuses, imported);
    const partIds = listPartIds(imported);
    const unusedPartIds = new Set(partIds.filter((id) => statuses.get(id) !== 'live'));
    if (status === 'live') {
      counts.duplicateCount++;
    } else if (status === 'deleted' && !restoresDeleted) {
      counts.deletedCount++;
    } else if (unusedPartIds.size < partIds.length) {
      problemLog.addProblem(imported.sourceName, 'An “id” in the front matter is used twice.');
    } else {
      newEntries.push(imported);
      for (const id of listRowIds(imported)) statuses.set(id, 'live');
    }
  }
  return newEntries;
}

/** The entries of `batch` that the journal has, each with only the files that it never had. */
export async function selectIncompleteEntries(
  reader: Reader,
  batch: readonly ImportedEntry[],
): Promise<ImportedEntry[]> {
  const candidates = batch.filter(({ files }) => files.length > 0);
  if (candidates.length === 0) return [];
  const statuses = await getRowStatuses(reader, candidates);
  return candidates
    .filter(({ entry }) => statuses.get(entry.id) === 'live')
    .filter((imported) => !getAlternateStatus(statuses, imported))
    .map((imported) => ({
      ...imported,
      files: imported.files.filter(({ attachmentId }) => !statuses.has(attachmentId)),
    }))
    .filter(({ files }) => files.length > 0);
}

/** Maps the ids in `batch` that the journal has, or once had, to their status. */
async function getRowStatuses(
  { db }: Reader,
  batch: readonly ImportedEntry[],
): Promise<RowStatuses> {
  const rowIds = batch.flatMap((imported) =>
    listRowIds(imported).concat(imported.alternateId ?? []),
  );
  const versions = await db
    .selectFrom('rowVersions')
    .select(['rowId', 'deleteClock'])
    .where('rowId', 'in', toValueList(rowIds))
    .execute();
  return new Map(
    versions.map(({ rowId, deleteClock }) => [rowId, deleteClock === null ? 'live' : 'deleted']),
  );
}

function getAlternateStatus(statuses: RowStatuses, { alternateId }: ImportedEntry) {
  return alternateId === undefined ? undefined : statuses.get(alternateId);
}

function listRowIds(imported: ImportedEntry): string[] {
  return [imported.entry.id, ...listPartIds(imported)];
}

function listPartIds({ files, checklistItems = [], replies = [], dishes = [] }: ImportedEntry) {
  return [
    ...files.map((file) => file.attachmentId),
    ...getIds([...checklistItems, ...replies, ...dishes]),
  ];
}
