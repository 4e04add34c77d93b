import type { FileRemovalTables, AttachmentTables } from './attachments';
import type { BackupStateTables } from './backup';
import type { CalendarTables, CalendarDeviceTables } from './calendar';
import type { CaptureTables } from './capture';
import type { ChecklistTables } from './checklists';
import type { CustomTableTables, RowTotalTables } from './customTables';
import type { DraftRow, EntryRow } from './entries';
import type { FoodTables, FoodCacheTables } from './foods';
import type { GuidedTables } from './guided';
import type { LockTables } from './lock';
import type { MealTables } from './meals';
import type { RecipeTables, RecipeDraftTables } from './recipes';
import type { ReplyDraftTables, ReplyTables } from './replies';
import type { RoutineTables, TemplateFileViews } from './routines';
import type { SearchTables } from './search';
import type { SyncTables } from './sync';
import type { SystemTables } from './system';
import type { TagIndexTables, TagTables } from './tags';

/** The user's data. These rows are versioned, and change only through a `Writer`. */
export type JournalTables = { entries: EntryRow } & AttachmentTables &
  GuidedTables &
  RoutineTables &
  RecipeTables &
  CalendarTables &
  FoodTables &
  ChecklistTables &
  CustomTableTables &
  MealTables &
  ReplyTables &
  TagTables;

/** Data that belongs to this device. It is written with plain SQL and never leaves the device. */
type DeviceTables = { drafts: DraftRow } & SyncTables &
  BackupStateTables &
  TemplateFileViews &
  FileRemovalTables &
  ReplyDraftTables &
  TagIndexTables &
  RecipeDraftTables &
  CalendarDeviceTables &
  FoodCacheTables &
  CaptureTables &
  LockTables &
  RowTotalTables &
  SearchTables &
  SystemTables;

export type Schema = JournalTables & DeviceTables;

export type JournalTableName = keyof JournalTables;
