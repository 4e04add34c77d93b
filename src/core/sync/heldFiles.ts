import { sql } from 'kysely';

import { getIds } from '@/core/collections/arrays';
import { toValueList } from '@/core/database/valueList';
import type { RowState } from '@/core/merge/rowState';
import { DAY_MS } from '@/core/time/clock';

import { writeInRun, type SyncRun } from './syncRun';

export const FILE_HOLD_MS = 30 * DAY_MS;

/**
 * Keeps the files of `states` on this device until they are uploaded, or for `FILE_HOLD_MS`. Rows are
 * pushed before their files, so another device's edit can bring back an entry that was deleted here
 * while this device had the only copy. Call it before `states` are pushed.
 */
export async function holdUnsentFiles(run: SyncRun, states: readonly RowState[]): Promise<void> {
  const listLiveStates = (tableName: RowState['tableName']) =>
    states.filter((state) => state.tableName === tableName && state.row);
  const fileIds = listLiveStates('attachments').map((state) => String(state.row?.fileId));
  const templateIds = getIds(listLiveStates('templates'));
  if (fileIds.length === 0 && templateIds.length === 0) return;

  await writeInRun(run, ({ db, now }) =>
    sql`
      insert or replace into syncHeldFiles
      select fileId, ${now + FILE_HOLD_MS} from (
        select value as fileId from ${toValueList(fileIds)}
        union select fileId from templateFiles where templateId in ${toValueList(templateIds)})
      where fileId not in (select fileId from syncFiles)`.execute(db),
  );
}
