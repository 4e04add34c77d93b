import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/app/data/services';
import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import { closeCapture, type PendingCapture } from '@/core/capture/captures';
import { describeTarget, listChecklistTargets } from '@/core/capture/captureTargets';
import { getOrCreateLinkKey, replaceLinkKey } from '@/core/capture/linkKey';
import { resolveCapture, type CaptureResolution } from '@/core/capture/resolveCapture';
import { DEFAULT_VIEWER } from '@/core/database/transaction';
import { listTables } from '@/core/tables/tables';
import { showErrorToast } from '@/stores/toast';

import { useAppliedToast } from './useInboxProcessing';

const LINK_KEY_QUERY_KEY = ['linkKey'];

/** Reads as the default viewer, like the write, so that both find the same checklist by name. */
export function useTargetDescription({ id, request }: PendingCapture) {
  return useRead(['captureTarget', id], async (reader) =>
    request ? describeTarget({ ...reader, viewer: DEFAULT_VIEWER }, request) : null,
  );
}

export function useResolveCapture() {
  const { database } = useServices();
  const showAppliedToast = useAppliedToast();
  return useMutation({
    mutationFn: (resolution: CaptureResolution) => resolveCapture(database, resolution),
    onSuccess: (applied) => applied && showAppliedToast(applied),
    onError: showErrorToast,
  });
}

export function useCloseCapture() {
  return useWrite(closeCapture);
}

export function useLinkTargets(checklistLimit: number | undefined) {
  return useRead(
    ['linkTargets', checklistLimit],
    async (reader) => ({
      tables: await listTables(reader),
      checklists: await listChecklistTargets(reader, checklistLimit),
    }),
    { keepsPreviousData: true },
  );
}

export function useLinkKey() {
  const services = useServices();
  // Another window can replace the key.
  return useQuery({
    queryKey: LINK_KEY_QUERY_KEY,
    queryFn: () => getOrCreateLinkKey(services),
    staleTime: 0,
  });
}

export function useReplaceLinkKey() {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => replaceLinkKey(services),
    onSuccess: (key) => queryClient.setQueryData(LINK_KEY_QUERY_KEY, key),
    onError: showErrorToast,
  });
}
