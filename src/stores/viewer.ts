import { create } from 'zustand';

type ViewerState = {
  canSeeHidden: boolean;
  revealedEntryIds: string[];
  /** Increases whenever access is withdrawn. Data read under an earlier value is discarded. */
  generation: number;
};

export const useViewerStore = create<ViewerState>(() => ({
  canSeeHidden: false,
  revealedEntryIds: [],
  generation: 0,
}));

/** Shows a blurred entry's content until `resetViewer` is called. */
export function revealEntry(entryId: string): void {
  useViewerStore.setState(({ revealedEntryIds }) => ({
    revealedEntryIds: [...revealedEntryIds, entryId],
  }));
}

/** Blurs and hides everything again. */
export function resetViewer(): void {
  const { canSeeHidden, revealedEntryIds, generation } = useViewerStore.getState();
  if (!canSeeHidden && revealedEntryIds.length === 0) return;
  useViewerStore.setState({
    canSeeHidden: false,
    revealedEntryIds: [],
    generation: generation + 1,
  });
}
