import { compareStrings, groupByKey } from '@/core/collections/arrays';
import { createTimeSlicer } from '@/core/time/timeSlicer';

import type { ImportedEntry } from './importedEntry';
import type { ImportRun } from './importRun';
import { saveEntries } from './saveEntries';

/** `progressAmount` is reported once the entry is saved. */
type QueuedEntry = ImportedEntry & { progressAmount: number };

export type SaveQueue = ReturnType<typeof createSaveQueue>;

// A weight of 1 is the work of saving an empty entry.
const CHARACTERS_PER_WEIGHT = 2_000;
const PART_WEIGHT = 0.2;
const FILE_WEIGHT = 20;
const TRANSACTION_WEIGHT = 1_000;
const MAX_BUFFER_WEIGHT = 32 * TRANSACTION_WEIGHT;

/**
 * Saves one buffer of entries while the next is being read. Each buffer is sorted by id, and so by
 * date: in file order, every transaction would rewrite pages all over each index.
 */
export function createSaveQueue(run: ImportRun) {
  const yieldIfDue = createTimeSlicer();
  let buffer: QueuedEntry[] = [];
  let bufferWeight = 0;
  // The limit doubles with each buffer, so that saving starts early.
  let weightLimit = TRANSACTION_WEIGHT;
  let activeSave: Promise<void> | null = null;

  async function startSave(): Promise<void> {
    await activeSave;
    activeSave = saveBuffer(buffer, run).then(() => void (activeSave = null));
    // The next `addEntry` or `flushEntries` rethrows the error.
    activeSave.catch(() => undefined);
    buffer = [];
    bufferWeight = 0;
    weightLimit = Math.min(2 * weightLimit, MAX_BUFFER_WEIGHT);
  }

  async function addEntry(entry: QueuedEntry): Promise<void> {
    buffer.push(entry);
    bufferWeight += getWeight(entry);
    if (bufferWeight >= weightLimit) await startSave();
    // The race keeps the throttled timers of a background tab from stalling the import.
    else if (activeSave) await Promise.race([activeSave, yieldIfDue()]);
  }

  async function flushEntries(): Promise<void> {
    await startSave();
    await activeSave;
  }

  return { addEntry, flushEntries };
}

function getWeight({ entry, files, checklistItems = [], replies = [] }: ImportedEntry): number {
  const partCount = checklistItems.length + replies.length;
  return (
    1 +
    entry.body.length / CHARACTERS_PER_WEIGHT +
    partCount * PART_WEIGHT +
    files.length * FILE_WEIGHT
  );
}

async function saveBuffer(entries: QueuedEntry[], run: ImportRun): Promise<void> {
  entries.sort((left, right) => compareStrings(left.entry.id, right.entry.id));
  run.advanceProgress(0);
  for (const batch of splitIntoBatches(entries)) {
    await saveEntries(batch, run);
    run.advanceProgress(batch.reduce((sum, entry) => sum + entry.progressAmount, 0));
  }
}

function splitIntoBatches(entries: readonly QueuedEntry[]): QueuedEntry[][] {
  let totalWeight = 0;
  const batchesByIndex = groupByKey(entries, (entry) => {
    const batchIndex = Math.floor(totalWeight / TRANSACTION_WEIGHT);
    totalWeight += getWeight(entry);
    return batchIndex;
  });
  return [...batchesByIndex.values()];
}
