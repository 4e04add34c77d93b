import type { FileContent, LocalFile, PickedFile } from './file';

export type PickOptions = {
  /** Filters the picker. Omit it to accept any file. */
  mimeTypes?: readonly string[];
  /** Such as `.ics`. A browser also accepts these, since it knows few MIME types. */
  extensions?: readonly string[];
  allowsMultiple?: boolean;
};

export type OutgoingFile = { name: string; mimeType: string; content: FileContent };

/** The system's dialogs for opening and saving files. */
export type FileDialogs = {
  /** Resolves to an empty array if the user cancels. */
  pickFiles: (options?: PickOptions) => Promise<PickedFile[]>;
  /**
   * Streams `file` to disk for the user to keep. Resolves to `false` if the user cancels. If
   * `file.content` throws, no file is left.
   */
  saveFile: (file: OutgoingFile) => Promise<boolean>;
  /** `saveFile` for a file that is already on disk. */
  saveCopy: (file: LocalFile) => Promise<boolean>;
};
