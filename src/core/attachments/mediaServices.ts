import type { FileDialogs } from '@/core/files/fileDialogs';
import type { FileStore } from '@/core/files/fileStore';

export type MediaServices = { fileStore: FileStore; fileDialogs: FileDialogs };
