import { useWindowDimensions, View } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { Text } from '@/components/common/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import type { CategoryFigure } from '@/core/dashboard/figures';
import { useLocale } from '@/stores/locale';
import { createThemedStyles } from '@/stores/theme';

import { formatFigure, ROW_COUNT } from '../labels';
import { FigureLink } from './FigureLink';

const COUNT_WIDTH = 84;

/** A bar for each choice, with its count and share. */
export function Breakdown({ figures }: { figures: CategoryFigure[] }) {
  const styles = useStyles();
  const locale = useLocale();
  const { fontScale } = useWindowDimensions();
  const totalCount = figures.reduce((sum, figure) => sum + figure.rowCount, 0);
  if (totalCount === 0) return null;

  return (
    <View>
      {figures
        .filter((figure) => figure.rowCount > 0)
        .map((figure) => {
          const percentage = Math.round((100 * figure.rowCount) / totalCount);
          return (
            <FigureLink
              key={figure.scope.category}
              figure={figure}
              label={`${figure.label}: ${formatFigure(figure, ROW_COUNT, locale)}, ${percentage}%`}
              style={styles.row}
            >
              <Text numberOfLines={2} style={styles.label}>
                {figure.label}
              </Text>
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${percentage}%` }]} />
              </View>
              <Caption style={[styles.count, { width: COUNT_WIDTH * fontScale }]}>
                {locale.formatNumber(figure.rowCount)} | {percentage}%
              </Caption>
            </FigureLink>
          );
        })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
  },
  label: { width: '26%' },
  track: { flex: 1, borderRadius: 3, backgroundColor: colors.field },
  bar: { height: 12, minWidth: 3, borderRadius: 3, backgroundColor: colors.outline },
  count: { textAlign: 'right' },
}));
