import { UserError } from '@/core/errors/userError';
import type { LocalFile, PickedFile, ReadableFile } from '@/core/files/file';
import type { FileDialogs } from '@/core/files/fileDialogs';
import type { FileLocks } from '@/core/files/fileLocks';
import type { FileStore } from '@/core/files/fileStore';

import type { MediaKind } from './mediaTypes';

/** The user can grant the missing permission in the system's settings. */
export class PermissionError extends UserError {}

export type IncomingFileListener = {
  onFiles: (files: PickedFile[]) => void;
  onDragChange: (isDragging: boolean) => void;
};

/** The sources of photos and videos. Each resolves to an empty array if the user cancels. */
export type MediaPicker = {
  pickMedia: (kind: MediaKind) => Promise<PickedFile[]>;
  /** Phones only. */
  captureMedia?: (kind: MediaKind) => Promise<PickedFile[]>;
  /** Desktop only: files that are dropped or pasted. Returns the unsubscribe function. */
  subscribeToIncomingFiles?: (listener: IncomingFileListener) => () => void;
};

export type MediaPreview = {
  /** An upright JPEG of the size that `getThumbnailSize` returns. */
  thumbnail: PickedFile;
  aspectRatio: number;
  durationMs: number | null;
  placeholderPng: string | null;
};

export type PhotoMimeType = 'image/jpeg' | 'image/png';

/** Both functions reject if this device cannot decode `file`. */
export type MediaProcessor = {
  createPreview: (file: LocalFile, kind: MediaKind) => Promise<MediaPreview>;
  /** Returns an upright copy of the pixels, without any metadata. */
  reencodePhoto: (file: LocalFile, mimeType: PhotoMimeType) => Promise<PickedFile>;
};

export type ShareContent = { title: string; text: string; files: readonly ReadableFile[] };

/** A browser without a share sheet copies text and downloads files. */
export type ShareOutcome = 'presented' | 'copied' | 'downloaded';

export type ShareSheet = {
  shareContent: (content: ShareContent) => Promise<ShareOutcome>;
  /** Phones only: offers the apps that can open `file`. */
  openFile?: (file: LocalFile) => Promise<void>;
};

export type MediaServices = {
  fileDialogs: FileDialogs;
  fileLocks: FileLocks;
  fileStore: FileStore;
  /** Derived from `fileStore` on demand, so it is neither backed up nor synced. */
  thumbnailStore: FileStore;
  mediaPicker: MediaPicker;
  mediaProcessor: MediaProcessor;
  shareSheet: ShareSheet;
};
