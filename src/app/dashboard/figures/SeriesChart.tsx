import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';

import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { getFigureValue, type PeriodFigure, type Series } from '@/core/dashboard/figures';
import { formatAggregate } from '@/core/tables/formatCell';
import { useLocale } from '@/stores/locale';
import { createThemedStyles, useColors } from '@/stores/theme';

import { formatFigure, formatPeriod, type Measure } from '../labels';
import { DateAxis } from './DateAxis';
import { FigureLink } from './FigureLink';

type Point = [x: number, y: number];

const PLOT_HEIGHT = 120;
const TICK_COUNT = 3;
const TICK_LABEL_HEIGHT = TEXT_VARIANTS.small.lineHeight;
const DOT_SIZE = 7;

/** Bars start at zero, and a line spans only its values. Counts get whole ticks. */
function createValueScale(values: number[], { statistic }: Measure) {
  const anchors = { average: [], sum: [0], count: [0, TICK_COUNT] }[statistic];
  const min = Math.min(...values, ...anchors);
  const max = Math.max(...values, ...anchors);
  const isFlat = min.toPrecision(12) === max.toPrecision(12);
  return scaleLinear(isFlat ? [min - 1, max + 1] : [min, max], [PLOT_HEIGHT, 0]).nice(TICK_COUNT);
}

/** Averages as a line, and sums or counts as bars. At least one period must have rows. */
export function SeriesChart({ series, measure }: { series: Series; measure: Measure }) {
  const styles = useStyles();
  const locale = useLocale();
  const [activeIndex, setActiveIndex] = useState(-1);
  const isLine = measure.statistic === 'average';
  const values = series.figures.map((figure) =>
    figure.rowCount > 0 ? getFigureValue(figure, measure.statistic) : null,
  );
  const scale = createValueScale(
    values.filter((value) => value !== null),
    measure,
  );
  const ticks = scale.ticks(TICK_COUNT);
  const points = values.flatMap((value, index): Point[] =>
    value === null ? [] : [[index + 0.5, scale(value)]],
  );
  const activeFigure = series.figures[activeIndex];

  const formatLabel = (figure: PeriodFigure) =>
    `${formatPeriod(figure.scope, series.unit, locale)}: ${formatFigure(figure, measure, locale)}`;

  function getMarkStyle(value: number) {
    if (isLine) return [styles.dot, { top: scale(value) - DOT_SIZE / 2 }];
    return [
      styles.bar,
      { top: scale(Math.max(value, 0)), height: Math.abs(scale(value) - scale(0)) },
    ];
  }

  return (
    <Row style={styles.chart}>
      <View aria-hidden style={styles.valueAxis}>
        {ticks.map((tick) => (
          <Text key={tick} variant="small" color="secondaryText" allowFontScaling={false}>
            {formatAggregate(tick, measure.unit, locale)}
          </Text>
        ))}
      </View>
      <Column isFlexible>
        <View style={styles.plot} onPointerLeave={() => setActiveIndex(-1)}>
          {ticks.map((tick) => (
            <View key={tick} style={[styles.gridLine, { top: scale(tick) }]} />
          ))}
          {isLine && <TrendLine points={points} periodCount={values.length} />}
          {series.figures.map((figure, index) => {
            const value = values[index] ?? null;
            return (
              <FigureLink
                key={figure.scope.firstDay}
                figure={figure}
                label={formatLabel(figure)}
                onPointerEnter={() => setActiveIndex(index)}
                onFocus={() => setActiveIndex(index)}
                onBlur={() => setActiveIndex(-1)}
                style={styles.period}
              >
                {value !== null && <View style={getMarkStyle(value)} />}
              </FigureLink>
            );
          })}
          {activeFigure && (
            <Text
              aria-hidden
              variant="small"
              style={[styles.readout, activeIndex < values.length / 2 && styles.readoutAtEnd]}
            >
              {formatLabel(activeFigure)}
            </Text>
          )}
        </View>
        <DateAxis series={series} />
      </Column>
    </Row>
  );
}

/** One period is one unit wide, so the line stretches with the plot and needs no measuring. */
function TrendLine({ points, periodCount }: { points: Point[]; periodCount: number }) {
  const colors = useColors();
  const baseline = points.map(([x]): Point => [x, PLOT_HEIGHT]).reverse();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${periodCount} ${PLOT_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Polygon points={[...points, ...baseline].join(' ')} fill={colors.field} />
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={colors.outline}
          strokeWidth={2}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { alignItems: 'flex-start', paddingRight: SPACING.small },
  valueAxis: {
    height: PLOT_HEIGHT + TICK_LABEL_HEIGHT,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { height: PLOT_HEIGHT, marginTop: TICK_LABEL_HEIGHT / 2, flexDirection: 'row' },
  gridLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.hairline,
  },
  period: { flex: 1, alignItems: 'center' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE,
    backgroundColor: colors.outline,
  },
  bar: {
    width: '60%',
    maxWidth: 40,
    minHeight: 2,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  readout: {
    position: 'absolute',
    padding: SPACING.small,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  readoutAtEnd: { right: 0 },
}));
