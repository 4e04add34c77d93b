import { useEffect, useState } from 'react';

import { useServices } from '@/app/data/services';
import {
  createFileLease,
  queueOrphanedFiles,
  removeUnusedFiles,
} from '@/core/attachments/fileCleanup';
import type { RowChange } from '@/core/database/rowChange';
import type { AttachmentRow } from '@/core/database/schema/attachments';
import type { Services } from '@/core/services/services';
import { HOUR_MS } from '@/core/time/clock';
import { useToastStore } from '@/stores/toast';

const REMOVAL_DELAY_MS = 1_000;
// Listing every stored file must not compete with the first screen.
const SWEEP_DELAY_MS = 30_000;
// Another window or app can still be reading a recent export.
const TEMPORARY_FILE_RETENTION_MS = HOUR_MS;

/** The queue is durable and the sweep runs at every start, so a failed step is retried later. */
function ignoreCleanupError(): void {}

function getDeletedFileIds(changes: readonly RowChange[]): string[] {
  return changes
    .filter(({ type, tableName }) => type === 'delete' && tableName === 'attachments')
    .map(({ row }) => String(row.fileId));
}

function startFileCleanup(services: Services): () => void {
  const { clock, database, fileStore } = services;
  const undoLease = createFileLease(services);
  let removalTimer: ReturnType<typeof setTimeout> | undefined;

  async function removeFiles() {
    const isUndoOffered = useToastStore.getState().toast?.action !== undefined;
    if (!isUndoOffered) await undoLease.releaseFiles();
    await removeUnusedFiles(services);
  }

  function scheduleRemoval() {
    clearTimeout(removalTimer);
    removalTimer = setTimeout(() => void removeFiles().catch(ignoreCleanupError), REMOVAL_DELAY_MS);
  }

  const unsubscribeFromCommits = database.subscribe(({ changes }) => {
    undoLease.addFiles(getDeletedFileIds(changes));
    scheduleRemoval();
  });
  const unsubscribeFromToasts = useToastStore.subscribe((_state, previousState) => {
    if (previousState.toast?.action) scheduleRemoval();
  });
  const sweepTimer = setTimeout(
    () => void queueOrphanedFiles(services).catch(ignoreCleanupError),
    SWEEP_DELAY_MS,
  );
  scheduleRemoval();
  fileStore
    .removeTemporaryFiles(clock.now() - TEMPORARY_FILE_RETENTION_MS)
    .catch(ignoreCleanupError);

  return () => {
    unsubscribeFromCommits();
    unsubscribeFromToasts();
    clearTimeout(removalTimer);
    clearTimeout(sweepTimer);
  };
}

/** Removes files shortly after their last use is gone. Call it once, at the root. */
export function useFileCleanup(): void {
  const services = useServices();
  useEffect(() => startFileCleanup(services), [services]);
}

/** Keeps every file that has been in `attachments` until the component unmounts. */
export function useFileLease(attachments: readonly AttachmentRow[]): void {
  const services = useServices();
  const [lease] = useState(() => createFileLease(services));
  useEffect(() => lease.addFiles(attachments.map(({ fileId }) => fileId)), [lease, attachments]);
  useEffect(() => () => void lease.releaseFiles().catch(ignoreCleanupError), [lease]);
}
