import { StyleSheet } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { getFigureValue, type Figure, type Series } from '@/core/dashboard/figures';
import type { WidgetData } from '@/core/dashboard/widgetData';
import { formatCount } from '@/core/text/formatCount';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';

import { Breakdown } from '../figures/Breakdown';
import { DayStrip } from '../figures/DayStrip';
import { FigureNote, FigureValue } from '../figures/FigureText';
import { SeriesChart } from '../figures/SeriesChart';
import {
  formatBlurredCount,
  formatFigure,
  formatPeriod,
  formatWidgetPeriod,
  ROW_COUNT,
  type Measure,
} from '../labels';

export function WidgetBody({ data }: { data: WidgetData }) {
  return (
    <Column style={styles.body}>
      <WidgetFigures data={data} />
      {data.blurredCount > 0 && <Caption>{formatBlurredCount(data.blurredCount)}</Caption>}
    </Column>
  );
}

function WidgetFigures({ data }: { data: WidgetData }) {
  const { content, field } = data;
  const period = formatWidgetPeriod(data, useLocale());
  const unit = field?.unit ?? '';

  switch (content.type) {
    case 'missingField':
      return (
        <Caption>
          Its field was deleted or is no longer a number. Edit or remove this widget.
        </Caption>
      );
    case 'trend':
      return <Trend series={content.series} measure={{ statistic: content.statistic, unit }} />;
    case 'number': {
      const { figure, statistic } = content;
      const caption = joinLabels(
        period,
        figure.rowCount > 0 && formatCount(figure.rowCount, 'row'),
      );
      return <FigureValue figure={figure} measure={{ statistic, unit }} caption={caption} />;
    }
    case 'count': {
      const { figure, streak, recentDays, breakdown } = content;
      return (
        <>
          <Row gap="medium">
            <FigureValue
              figure={figure}
              measure={ROW_COUNT}
              caption={joinLabels(period, field?.type === 'boolean' && 'Yes')}
            />
            {streak && (
              <FigureNote
                figure={streak}
                text={`${formatCount(streak.dayCount, 'day')} in a row`}
              />
            )}
          </Row>
          <DayStrip series={recentDays} />
          <Breakdown figures={breakdown} />
        </>
      );
    }
  }
}

/** The latest period with rows, how it compares with the earliest, and the chart. */
function Trend({ series, measure }: { series: Series; measure: Measure }) {
  const locale = useLocale();
  const figures = series.figures.filter((figure) => figure.rowCount > 0);
  const [first] = figures;
  const last = figures.at(-1);
  if (!first || !last) {
    return (
      <Column style={styles.emptyChart}>
        <Text color="secondaryText">No rows in these {series.unit}s</Text>
      </Column>
    );
  }

  const getValue = (figure: Figure) => getFigureValue(figure, measure.statistic) ?? 0;
  const firstText = formatFigure(first, measure, locale);
  const direction = getValue(last) > getValue(first) ? 'Up' : 'Down';
  const change = firstText === formatFigure(last, measure, locale) ? 'Unchanged' : direction;
  return (
    <>
      <Row gap="medium" isWrapping>
        <FigureValue
          figure={last}
          measure={measure}
          caption={formatPeriod(last.scope, series.unit, locale)}
        />
        {first !== last && (
          <FigureNote
            figure={first}
            text={`${change} from ${firstText}\n${formatPeriod(first.scope, series.unit, locale)}`}
          />
        )}
      </Row>
      <SeriesChart series={series} measure={measure} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1 },
  // As high as a chart, so that the buttons below stay put while stepping through periods.
  emptyChart: { height: 205, alignItems: 'center', justifyContent: 'center' },
});
