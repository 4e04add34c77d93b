import { buildItemTree } from '@/core/checklists/itemTree';
import { getIds, groupByKey } from '@/core/collections/arrays';
import type { RowChange } from '@/core/database/rowChange';
import { getOwnerKey, type RowKey } from '@/core/database/rowOwners';
import type { Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { updateUpcomingDishes } from '@/core/meals/refreshDishes';

const DISH_SOURCE_TABLE_NAMES = ['foods', 'foodPortions', 'recipes', 'recipeIngredients'];

/** The row groups in which two valid edits may have merged into an inconsistent result. */
export function listRepairKeys(changes: readonly RowChange[]): RowKey[] {
  return changes.filter(mayNeedRepair).map(({ tableName, row }) => getOwnerKey(tableName, row));
}

/**
 * Repairs are ordinary edits, so they must wait until everything is merged. Made halfway, they
 * would override what follows.
 */
export async function repairRowGroups(writer: Writer, keys: readonly RowKey[]): Promise<void> {
  if (keys.length === 0) return;
  const listIds = (tableName: string) => getIds(keys.filter((key) => key.tableName === tableName));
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
