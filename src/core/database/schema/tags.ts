import type { Day } from '@/core/time/days';

import { referenceTable, type Flag } from './columns';

export type TagKind = 'topic' | 'person' | 'event' | 'plain';

/** A tag that was added to an entry as a chip. Tags that are typed in the text have no row. */
export type EntryTagRow = { id: string; entryId: string; label: string };

/** A tag that was created by hand or given a date. It exists even if no entry has it. */
export type SavedTagRow = { id: string; label: string; day: Day | null };

export type TagTables = { entryTags: EntryTagRow; savedTags: SavedTagRow };

export type TagRow = {
  /** Derived from `key`, so it is the same on every device. */
  id: string;
  parentId: string | null;
  kind: TagKind;
  /** The prefix and the whole path, such as `#Work/career`. */
  label: string;
  /** `label` with its letter case folded. */
  key: string;
};

/** An entry is also linked to each ancestor of its tags, with `isDirect` unset. */
export type TagLinkRow = { tagId: string; entryId: string; isDirect: Flag };

/**
 * A tag that was created on this device and that no entry has been given since. It is listed even
 * if hidden entries have it, since its absence would betray them. `day` is the date set since then.
 */
export type PinnedTagRow = { id: string; day: Day | null };

/** Kept current by `updateTagIndex`, and never synced. */
export type TagIndexTables = { tags: TagRow; tagLinks: TagLinkRow; pinnedTags: PinnedTagRow };

export const TAGS_SCHEMA = [
  `create table entryTags (
    id text primary key,
    entryId text not null ${referenceTable('entries')},
    label text not null
  ) strict`,
  `create index entryTagsByEntry on entryTags (entryId)`,
  `create table savedTags (id text primary key, label text not null, day text) strict`,
  `create table tags (
    id text primary key,
    parentId text,
    kind text not null,
    label text not null,
    key text not null
  ) strict, without rowid`,
  `create table tagLinks (
    tagId text not null,
    entryId text not null,
    isDirect integer not null,
    primary key (tagId, entryId)
  ) strict, without rowid`,
  `create index tagLinksByEntry on tagLinks (entryId, isDirect)`,
  // Tag counts subtract these entries.
  `create index sensitiveEntries on entries (isHidden, isBlurred, id)
    where isHidden = 1 or isBlurred = 1`,
];

export const PINNED_TAGS_SCHEMA = [
  `create table pinnedTags (id text primary key, day text) strict, without rowid`,
];
