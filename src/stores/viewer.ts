import { create } from 'zustand';

type ViewerState = {
  isLocked: boolean;
  canSeeHidden: boolean;
  revealedEntryIds: string[];
  /** Increases whenever access is withdrawn. Entries read under an earlier value are discarded. */
  generation: number;
};

export const useViewerStore = create<ViewerState>(() => ({
  isLocked: false,
  canSeeHidden: false,
  revealedEntryIds: [],
  generation: 0,
}));

export function isShowingSensitiveEntries({
  canSeeHidden,
  revealedEntryIds,
}: ViewerState): boolean {
  return canSeeHidden || revealedEntryIds.length > 0;
}

/** Shows a blurred entry's content until `resetViewer` is called. */
export function revealEntry(entryId: string): void {
  useViewerStore.setState(({ revealedEntryIds }) => ({
    revealedEntryIds: [...revealedEntryIds, entryId],
  }));
}

/** Blurs and hides everything again. */
export function resetViewer(): void {
  const viewer = useViewerStore.getState();
  if (isShowingSensitiveEntries(viewer)) withdrawAccess({ isLocked: viewer.isLocked });
}

export function lockViewer(): void {
  if (!useViewerStore.getState().isLocked) withdrawAccess({ isLocked: true });
}

/** Call this only after the owner has been verified. */
export function unlockViewer({ canSeeHidden }: { canSeeHidden: boolean }): void {
  useViewerStore.setState({ isLocked: false, canSeeHidden });
}

export function waitUntilUnlocked(): Promise<void> {
  return new Promise((resolve) => {
    if (!useViewerStore.getState().isLocked) return resolve();
    const unsubscribe = useViewerStore.subscribe(({ isLocked }) => {
      if (isLocked) return;
      unsubscribe();
      resolve();
    });
  });
}

function withdrawAccess({ isLocked }: { isLocked: boolean }): void {
  useViewerStore.setState(({ generation }) => ({
    isLocked,
    canSeeHidden: false,
    revealedEntryIds: [],
    generation: generation + 1,
  }));
}
