import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/app/data/services';
import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import { isStorageFullError, UserError } from '@/core/errors/userError';
import { deleteTag, renameTag } from '@/core/tags/rewriteTags';
import { createTag } from '@/core/tags/savedTags';
import { showErrorToast, showToast } from '@/stores/toast';

import { TAG_USAGE_READ } from './tagUsageRead';

/** A `newLabel` of `null` deletes the tag. `doneMessage` must name no tag, as the app may lock. */
export type TagRewrite = { label: string; newLabel: string | null; doneMessage: string };

const REWRITE_KEY = 'rewriteTag';

export function useTagUsage() {
  // Counting again after each batch of a rewrite would slow it down.
  const isRewriting = useIsMutating({ mutationKey: [REWRITE_KEY] }) > 0;
  return useRead(TAG_USAGE_READ.key, TAG_USAGE_READ.read, {
    enabled: ({ state }) => !isRewriting || state.data === undefined,
  });
}

export function useCreateTag() {
  return useWrite(createTag);
}

/** Renames or deletes tags in the background, one at a time. */
export function useRewriteTag() {
  const { database } = useServices();
  const [progress, setProgress] = useState(0);
  const { mutate, isPending } = useMutation({
    mutationKey: [REWRITE_KEY],
    scope: { id: REWRITE_KEY },
    mutationFn: ({ label, newLabel }: TagRewrite) =>
      newLabel === null
        ? deleteTag(database, label, setProgress)
        : renameTag(database, { label, newLabel }, setProgress),
    onMutate: () => setProgress(0),
    onSuccess: (_, { doneMessage }) => showToast({ message: doneMessage }),
    onError: reportRewriteError,
  });
  return { rewriteTag: mutate, progress: isPending ? progress : null };
}

function reportRewriteError(error: unknown): void {
  if (error instanceof UserError || isStorageFullError(error)) return showErrorToast(error);
  // The usual message says that nothing was changed, but earlier batches are committed.
  const message = 'That stopped before it reached every entry. Repeat it to finish.';
  showToast({ message, isError: true });
}
