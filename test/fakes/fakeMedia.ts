import type { MediaServices } from '@/core/attachments/mediaServices';

import { createFakeFileDialogs, createFakeFileStore } from './fakeFiles';

export function createFakeMediaServices() {
  return {
    fileStore: createFakeFileStore(),
    fileDialogs: createFakeFileDialogs(),
  } satisfies MediaServices;
}
