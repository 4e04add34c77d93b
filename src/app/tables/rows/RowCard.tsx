import EyeOff from 'lucide-react-native/icons/eye-off';
import Table2 from 'lucide-react-native/icons/table-2';

import { BlurredContent } from '@/components/ui/cards/BlurredContent';
import { Card } from '@/components/ui/cards/Card';
import type { TableRow } from '@/core/tables/rowPages';
import type { Table } from '@/core/tables/tables';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';

import { getRowName, RowCardContent } from '../entry/RowCardContent';

export type RowViewProps = { table: Table; row: TableRow; onPress: () => void };

export function RowCard({ table, row: { entry, values }, onPress }: RowViewProps) {
  const { formatDay, formatLocalTime } = useLocale();
  const isBlurred = entry.access === 'blurred';
  const summary = { table, values };
  const caption = joinLabels(
    formatDay(entry.day),
    formatLocalTime(entry.time),
    entry.isHidden === 1 && 'Hidden',
    isBlurred && 'Blurred | Tap to show',
  );
  return (
    <Card
      name={getRowName(entry, summary)}
      icon={isBlurred ? EyeOff : Table2}
      caption={caption}
      isDashed={entry.isPending === 1}
      onPress={onPress}
    >
      {isBlurred ? <BlurredContent /> : <RowCardContent entry={entry} summary={summary} />}
    </Card>
  );
}
