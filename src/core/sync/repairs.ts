import { sql } from 'kysely';

import type { RowChange } from '@/core/database/rowChange';
import type { RowKey } from '@/core/database/rowOwners';
import type { Writer } from '@/core/database/transaction';
import { listRepairKeys, repairRowGroups } from '@/core/merge/repairs';

/** Stores the repairs that `changes` call for, since a pull can span several runs. */
export async function queueRepairs({ db }: Writer, changes: readonly RowChange[]): Promise<void> {
  const keys = listRepairKeys(changes);
  if (keys.length === 0) return;
  await sql`
    insert or ignore into syncRepairs
    select value ->> 'id', value ->> 'tableName' from json_each(${JSON.stringify(keys)})`.execute(
    db,
  );
}

export async function runQueuedRepairs(writer: Writer): Promise<void> {
  const keys = await writer.db
    .deleteFrom('syncRepairs')
    .returning(['rowId as id', 'tableName'])
    .$castTo<RowKey>()
    .execute();
  await repairRowGroups(writer, keys);
}
