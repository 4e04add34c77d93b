import { useState } from 'react';

import { Panel } from '@/components/common/Panel';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import type { Figure, Series, Statistic } from '@/core/dashboard/figures';
import type { ReportSection } from '@/core/dashboard/report';
import { formatCount } from '@/core/text/formatCount';
import { useLocale } from '@/stores/locale';

import { Breakdown } from '../figures/Breakdown';
import { FigureValue } from '../figures/FigureText';
import { SeriesChart } from '../figures/SeriesChart';
import { formatDayRange, ROW_COUNT } from '../labels';

export function ReportPanel({
  section: { field, figure, series, breakdown },
}: {
  section: ReportSection;
}) {
  const locale = useLocale();
  const title = field?.label ?? 'Rows';
  return (
    <Panel role="group" aria-label={title}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {field && series ? (
        <NumberFigures figure={figure} series={series} unit={field.unit} />
      ) : (
        <>
          <FigureValue
            figure={figure}
            measure={ROW_COUNT}
            caption={field ? 'Filled in' : formatDayRange(figure.scope, locale)}
          />
          {series && <SeriesChart series={series} measure={ROW_COUNT} />}
          <Breakdown figures={breakdown} />
        </>
      )}
    </Panel>
  );
}

function NumberFigures({ figure, series, unit }: { figure: Figure; series: Series; unit: string }) {
  const [statistic, setStatistic] = useState<Statistic>('average');
  if (figure.rowCount === 0) return <Text color="secondaryText">Blank in every row</Text>;
  return (
    <>
      <Row gap="section" isWrapping>
        <FigureValue figure={figure} measure={{ statistic: 'average', unit }} caption="Average" />
        <FigureValue
          figure={figure}
          measure={{ statistic: 'sum', unit }}
          caption={`Sum of ${formatCount(figure.rowCount, 'row')}`}
        />
      </Row>
      <SeriesChart series={series} measure={{ statistic, unit }} />
      <SegmentedControl
        label="Plot"
        options={[
          { value: 'average', label: `Average by ${series.unit}` },
          { value: 'sum', label: `Sum by ${series.unit}` },
        ]}
        value={statistic}
        onChange={setStatistic}
      />
    </>
  );
}
