import type { MediaServices } from '@/core/attachments/mediaServices';
import { fileDialogs } from '@/platform/files/fileDialogs';
import { fileLocks } from '@/platform/files/fileLocks';
import { createFileStore } from '@/platform/files/fileStore';

import { mediaPicker } from './mediaPicker';
import { mediaProcessor } from './mediaProcessor';
import { shareSheet } from './shareSheet';

export function createMediaServices(journalName: string): MediaServices {
  return {
    fileDialogs,
    fileLocks,
    fileStore: createFileStore(`${journalName}-files`),
    thumbnailStore: createFileStore(`${journalName}-thumbnails`),
    mediaPicker,
    mediaProcessor,
    shareSheet,
  };
}
