import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { isMedia } from '@/core/attachments/mediaTypes';
import type { AttachmentRow } from '@/core/database/schema/attachments';
import { useViewerStore } from '@/stores/viewer';

export type MediaSelection = { media: readonly AttachmentRow[]; initialIndex: number };

type MediaViewerState = { selection: (MediaSelection & { accessGeneration: number }) | null };

export const useMediaViewerStore = create<MediaViewerState>(() => ({
  selection: null,
}));

/** Shows the photos and videos among `attachments` full screen, starting at `attachment`. */
export function openMediaViewer(
  attachments: readonly AttachmentRow[],
  attachment: AttachmentRow,
): void {
  const media = attachments.filter(isMedia);
  const initialIndex = media.indexOf(attachment);
  const accessGeneration = useViewerStore.getState().generation;
  Keyboard.dismiss();
  useMediaViewerStore.setState({ selection: { media, initialIndex, accessGeneration } });
}

export function closeMediaViewer(): void {
  useMediaViewerStore.setState({ selection: null });
}
