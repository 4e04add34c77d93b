import * as v from 'valibot';

import { isValidClock, splitClocks } from '@/core/database/hybridClock';
import { ID_SCHEMA, JOURNAL_TABLE_NAMES, ROW_SCHEMAS } from '@/core/database/rowSchemas';

import type { RowState } from './rowState';

const CLOCK_SCHEMA = v.pipe(v.string(), v.check(isValidClock));

const COLUMN_CLOCK_SCHEMA = v.pipe(
  v.string(),
  v.check((clocks) => clocks !== '' && splitClocks(clocks).every(isValidClock)),
);

const COMMON_ENTRIES = {
  tableName: v.picklist(JOURNAL_TABLE_NAMES),
  id: ID_SCHEMA,
  seenClocks: v.array(CLOCK_SCHEMA),
};

const STATE_SCHEMA = v.union([
  v.object({
    ...COMMON_ENTRIES,
    row: v.looseObject({ id: v.string() }),
    insertClock: CLOCK_SCHEMA,
    columnClocks: v.record(v.string(), COLUMN_CLOCK_SCHEMA),
  }),
  v.object({
    ...COMMON_ENTRIES,
    row: v.null(),
    deleteClock: CLOCK_SCHEMA,
    ownerId: v.nullable(ID_SCHEMA),
  }),
]);

/** Validates a state from a backup or another device. Throws if it is malformed. */
export function parseRowState(input: unknown): RowState {
  const state = v.parse(STATE_SCHEMA, input);
  if (state.row === null) return state;
  if (state.row.id !== state.id) throw new Error(`row.id must equal id "${state.id}".`);
  return { ...state, row: v.parse(ROW_SCHEMAS[state.tableName], state.row) };
}
