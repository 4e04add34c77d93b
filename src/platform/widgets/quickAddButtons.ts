import quickAddActions from '@/constants/quickAddActions.json';
import { getNewEntryLink } from '@/core/capture/captureLink';

export type QuickAddKind = keyof typeof quickAddActions;

/** `iconPath` is a stroked SVG path in a box of 24. */
export const QUICK_ADD_BUTTONS = (Object.keys(quickAddActions) as QuickAddKind[]).map((kind) => ({
  ...quickAddActions[kind],
  kind,
  link: getNewEntryLink(kind),
}));
