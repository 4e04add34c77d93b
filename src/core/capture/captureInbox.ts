import type { LocalFile } from '@/core/files/file';

/** A link, assistant request or share, as the platform stored it on arrival. */
export type InboxItem = {
  id: string;
  /** The JSON of an `InboxMessage`. It is empty if storing the item was interrupted. */
  json: string;
  /** The file at `index` of a share's `files`, or `null` if the sender did not provide it. */
  getFile: (index: number) => LocalFile | null;
};

/** Durable storage for what arrives from outside, which may be while no JavaScript runs. */
export type CaptureInbox = {
  listItems: () => Promise<InboxItem[]>;
  /** Does nothing if the item does not exist. */
  removeItem: (itemId: string) => Promise<void>;
  /** Calls `listener` when an item may have arrived. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
};
