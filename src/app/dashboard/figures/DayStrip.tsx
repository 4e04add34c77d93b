import { StyleSheet } from 'react-native';

import { Hexagon } from '@/components/art/Hexagon';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { Series } from '@/core/dashboard/figures';
import { useLocale } from '@/stores/locale';
import { useColors } from '@/stores/theme';

import { formatFigure, ROW_COUNT } from '../labels';
import { FigureLink } from './FigureLink';

/** A hexagon for each day, filled if the day has a row. */
export function DayStrip({ series }: { series: Series }) {
  const colors = useColors();
  const locale = useLocale();
  return (
    <Row gap="none">
      {series.figures.map((figure) => {
        const day = figure.scope.firstDay;
        const hasRows = figure.rowCount > 0;
        return (
          <FigureLink
            key={day}
            figure={figure}
            label={`${locale.formatDay(day)}: ${formatFigure(figure, ROW_COUNT, locale)}`}
            style={styles.day}
          >
            <Hexagon
              size={21}
              fill={hasRows ? colors.green.mark : 'none'}
              stroke={hasRows ? undefined : colors.secondaryText}
            />
            <Text variant="small" color="secondaryText" numberOfLines={1} adjustsFontSizeToFit>
              {locale.formatDay(day, 'dayOfMonth')}
            </Text>
          </FigureLink>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
});
