import type { Day } from '@/core/time/days';

import { referenceTable } from './columns';

export type ChecklistItemRow = {
  id: string;
  entryId: string;
  parentItemId: string | null;
  /** A fractional index among the item's siblings. */
  sortKey: string;
  text: string;
  note: string;
  dueDay: Day | null;
  createdAt: number;
  completedAt: number | null;
};

export type ChecklistTables = { checklistItems: ChecklistItemRow };

export const CHECKLISTS_SCHEMA = [
  `create table checklistItems (
    id text primary key,
    entryId text not null ${referenceTable('entries')},
    parentItemId text,
    sortKey text not null,
    text text not null,
    note text not null,
    dueDay text,
    createdAt integer not null,
    completedAt integer
  ) strict`,
  `create index checklistItemsByEntry on checklistItems (entryId, completedAt)`,
  `create index checklistItemsByDueDay on checklistItems (dueDay) where dueDay is not null`,
  `create index dueItemsByCompletion on checklistItems (completedAt, dueDay, id)
    where dueDay is not null`,
];
