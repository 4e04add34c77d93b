import type { MediaServices } from '@/core/attachments/mediaServices';
import { fileDialogs } from '@/platform/files/fileDialogs';
import { createFileStore } from '@/platform/files/fileStore';

export function createMediaServices(journalName: string): MediaServices {
  return { fileStore: createFileStore(journalName), fileDialogs };
}
