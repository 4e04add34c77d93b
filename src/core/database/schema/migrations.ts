import { ATTACHMENTS_SCHEMA } from './attachments';
import { BACKUP_SCHEMA } from './backup';
import { CALENDAR_SCHEMA } from './calendar';
import { CAPTURE_SCHEMA } from './capture';
import { CHECKLISTS_SCHEMA } from './checklists';
import { CELL_ORDER_SCHEMA, CUSTOM_TABLES_SCHEMA } from './customTables';
import { ENTRIES_SCHEMA } from './entries';
import { FOODS_SCHEMA } from './foods';
import { GUIDED_SCHEMA } from './guided';
import { LOCK_SCHEMA } from './lock';
import { MEALS_SCHEMA } from './meals';
import { RECIPES_SCHEMA } from './recipes';
import { REPLIES_SCHEMA, REPLY_DRAFT_BASE_SCHEMA } from './replies';
import { ROUTINES_SCHEMA } from './routines';
import { SEARCH_COMPACTION_SCHEMA, SEARCH_SCHEMA } from './search';
import { HELD_FILES_SCHEMA, SYNC_INBOX_SCHEMA, SYNC_SCHEMA } from './sync';
import { SYSTEM_SCHEMA } from './system';
import { PINNED_TAGS_SCHEMA, TAGS_SCHEMA } from './tags';

/** The SQL statements that raise `user_version` by one. */
export type Migration = readonly string[];

/** Append only: a released migration never changes. */
export const MIGRATIONS: readonly Migration[] = [
  [
    ...SYSTEM_SCHEMA,
    ...ENTRIES_SCHEMA,
    ...ATTACHMENTS_SCHEMA,
    ...CHECKLISTS_SCHEMA,
    ...CAPTURE_SCHEMA,
    ...LOCK_SCHEMA,
    ...MEALS_SCHEMA,
    ...REPLIES_SCHEMA,
    ...SEARCH_SCHEMA,
    ...TAGS_SCHEMA,
    ...FOODS_SCHEMA,
    ...CALENDAR_SCHEMA,
    ...RECIPES_SCHEMA,
    ...CUSTOM_TABLES_SCHEMA,
    ...ROUTINES_SCHEMA,
    ...GUIDED_SCHEMA,
    ...BACKUP_SCHEMA,
    ...SYNC_SCHEMA,
  ],
  [
    ...PINNED_TAGS_SCHEMA,
    ...REPLY_DRAFT_BASE_SCHEMA,
    ...SEARCH_COMPACTION_SCHEMA,
    ...CELL_ORDER_SCHEMA,
  ],
  [...SYNC_INBOX_SCHEMA, ...HELD_FILES_SCHEMA],
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/**
 * The last migration that changed a journal table. Backups and sync batches carry this version, so
 * a migration of device tables does not lock out a device that has not updated yet.
 */
export const JOURNAL_SCHEMA_VERSION = 1;

export const NEWER_SCHEMA_MESSAGE =
  'A newer version of Daystrand has opened your journal. Update or reload the app to go on.';
