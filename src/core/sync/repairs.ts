import { sql } from 'kysely';

import { buildItemTree } from '@/core/checklists/itemTree';
import { getIds, groupByKey } from '@/core/collections/arrays';
import type { RowChange } from '@/core/database/rowChange';
import { getOwnerKey } from '@/core/database/rowOwners';
import type { Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { updateUpcomingDishes } from '@/core/meals/refreshDishes';

const DISH_SOURCE_TABLE_NAMES = ['foods', 'foodPortions', 'recipes', 'recipeIngredients'];

/** Notes the row groups in which two valid edits may have merged into an inconsistent result. */
export async function queueRepairs({ db }: Writer, changes: readonly RowChange[]): Promise<void> {
  const keys = changes
    .filter(mayNeedRepair)
    .map(({ tableName, row }) => getOwnerKey(tableName, row));
  if (keys.length === 0) return;
  await sql`
    insert or ignore into syncRepairs
    select value ->> 'id', value ->> 'tableName' from json_each(${JSON.stringify(keys)})`.execute(
    db,
  );
}

/**
 * Repairs are ordinary edits, so they must wait until a pull is complete. Made halfway, they would
 * override the later batches.
 */
export async function runRepairs(writer: Writer): Promise<void> {
  const repairs = await writer.db.deleteFrom('syncRepairs').returningAll().execute();
  if (repairs.length === 0) return;
  const listIds = (tableName: string) =>
    repairs.filter((repair) => repair.tableName === tableName).map((repair) => repair.rowId);
  await breakItemCycles(writer, listIds('entries'));
  await updateUpcomingDishes(writer, { foodIds: listIds('foods'), recipeIds: listIds('recipes') });
}

function mayNeedRepair(change: RowChange): boolean {
  const isItemMove = change.type === 'update' && 'parentItemId' in change.values;
  return isItemMove || DISH_SOURCE_TABLE_NAMES.includes(change.tableName);
}

/** Moves one item of each parent cycle to the top level, where `buildItemTree` already shows it. */
async function breakItemCycles(writer: Writer, entryIds: readonly string[]): Promise<void> {
  const items = await writer.db
    .selectFrom('checklistItems')
    .selectAll()
    .where('entryId', 'in', toValueList(entryIds))
    .execute();
  for (const entryItems of groupByKey(items, (item) => item.entryId).values()) {
    const { roots, nodesById } = buildItemTree(entryItems);
    const cycleItems = roots
      .map((root) => root.item)
      .filter((item) => item.parentItemId !== null && nodesById.has(item.parentItemId));
    await writer.updateRows('checklistItems', getIds(cycleItems), { parentItemId: null });
  }
}
