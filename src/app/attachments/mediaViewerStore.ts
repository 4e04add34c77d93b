import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { isMedia } from '@/core/attachments/mediaTypes';
import type { AttachmentRow } from '@/core/database/schema/attachments';

export type MediaSelection = { media: readonly AttachmentRow[]; initialIndex: number };

export const useMediaViewerStore = create<{ selection: MediaSelection | null }>(() => ({
  selection: null,
}));

/** Shows the photos and videos among `attachments` full screen, starting at `attachment`. */
export function openMediaViewer(
  attachments: readonly AttachmentRow[],
  attachment: AttachmentRow,
): void {
  const media = attachments.filter(isMedia);
  Keyboard.dismiss();
  useMediaViewerStore.setState({ selection: { media, initialIndex: media.indexOf(attachment) } });
}

export function closeMediaViewer(): void {
  useMediaViewerStore.setState({ selection: null });
}
