import type { RowScope } from '@/core/tables/rowFilter';
import { isValidDay } from '@/core/time/days';

/** Drops an invalid day, since route parameters can come from a link. */
export function parseScopeParams({
  tableId,
  fieldId,
  category,
  firstDay,
  lastDay,
}: RowScope): RowScope {
  const parseDay = (text = '') => (isValidDay(text) ? text : undefined);
  return { tableId, fieldId, category, firstDay: parseDay(firstDay), lastDay: parseDay(lastDay) };
}
