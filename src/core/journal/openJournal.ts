import { recordEditTime } from '@/core/backup/backupState';
import { openDatabase, type Database, type DatabaseOptions } from '@/core/database/database';
import { skipMergedChanges } from '@/core/database/transaction';
import { concealOrphanedDrafts } from '@/core/drafts/drafts';
import { updateGuidedLinks } from '@/core/guided/guidedLinks';
import { refreshUpcomingDishes } from '@/core/meals/refreshDishes';
import { preserveDeletedFoods } from '@/core/recipes/ingredientRows';
import { updateSearchIndex } from '@/core/search/searchIndex';
import { updateRowTotals } from '@/core/tables/rowTotals';
import { updateTagIndex } from '@/core/tags/tagIndex';

/** Each hook also sees the rows that the hooks before it wrote. */
const BEFORE_COMMIT_HOOKS = [
  skipMergedChanges(updateGuidedLinks),
  skipMergedChanges(refreshUpcomingDishes),
  skipMergedChanges(preserveDeletedFoods),
  concealOrphanedDrafts,
  updateRowTotals,
  recordEditTime,
  updateTagIndex,
  updateSearchIndex,
];

/** Opens the database with the hooks that keep derived data current. */
export function openJournal(
  options: Omit<DatabaseOptions, 'beforeCommitHooks'>,
): Promise<Database> {
  return openDatabase({ ...options, beforeCommitHooks: BEFORE_COMMIT_HOOKS });
}
