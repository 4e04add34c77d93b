import { create } from 'zustand';

import { useRead } from '@/app/data/useRead';
import { listPendingCaptures } from '@/core/capture/captures';

/** The captures whose dialog was closed without an answer. They are shown again at the next start. */
export const usePostponedStore = create<{ captureIds: string[] }>(() => ({ captureIds: [] }));

export function setPostponedCaptures(captureIds: string[]): void {
  usePostponedStore.setState({ captureIds });
}

export function usePendingCaptures() {
  return useRead(['pendingCaptures'], listPendingCaptures).data ?? [];
}
