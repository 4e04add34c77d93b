import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Caption } from '@/components/common/Caption';
import { Notice } from '@/components/common/Notice';
import { Panel } from '@/components/common/Panel';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import type { ImportRow } from '@/core/tables/csv/parseRecord';
import type { ImportPlan } from '@/core/tables/csv/planImport';
import { formatCell } from '@/core/tables/formatCell';
import { listFilledFields } from '@/core/tables/rowValues';
import type { Table } from '@/core/tables/tables';
import { formatCount } from '@/core/text/formatCount';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';

const PREVIEW_ROW_COUNT = 5;
const MAX_LISTED_INVALID_COUNT = 100;

export function PlanPreview({ plan: { table, rows, invalidRows } }: { plan: ImportPlan }) {
  const problems = invalidRows
    .slice(0, MAX_LISTED_INVALID_COUNT)
    .map(({ rowNumber, message }) => `Row ${rowNumber}: ${message}`);
  const unlistedCount = invalidRows.length - problems.length;
  return (
    <>
      {invalidRows.length > 0 && (
        <Notice
          tone="amber"
          icon={TriangleAlert}
          message={`${formatCount(invalidRows.length, 'row')} will be left out`}
          detail={[
            ...problems,
            ...(unlistedCount > 0 ? [`And ${formatCount(unlistedCount, 'more row')}.`] : []),
          ].join('\n')}
        />
      )}
      {rows.length > 0 && (
        <Section title="Preview">
          {rows.slice(0, PREVIEW_ROW_COUNT).map((row, index) => (
            <PreviewRow key={index} table={table} row={row} />
          ))}
        </Section>
      )}
    </>
  );
}

function PreviewRow({ table, row: { entry, values } }: { table: Table; row: ImportRow }) {
  const locale = useLocale();
  const { day, time, title, body } = entry;
  const valueLabels = listFilledFields({ table, values }).map(
    ({ field, value }) => `${field.label}: ${formatCell(field, value, locale)}`,
  );
  return (
    <Panel gap="none">
      <Caption>
        {joinLabels(
          day ? locale.formatDay(day, 'shortWithYear') : 'Today, as no column is the entry date',
          time && locale.formatLocalTime(time),
        )}
      </Caption>
      <Text numberOfLines={3}>{joinLabels(title, ...valueLabels, body)}</Text>
    </Panel>
  );
}
