import { StyleSheet } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { Text } from '@/components/common/Text';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { Figure } from '@/core/dashboard/figures';
import { useLocale } from '@/stores/locale';

import { formatFigure, type Measure } from '../labels';
import { FigureLink } from './FigureLink';

type FigureValueProps = { figure: Figure; measure: Measure; caption: string };

/** A large number above its caption. */
export function FigureValue({ figure, measure, caption }: FigureValueProps) {
  const locale = useLocale();
  const hasRows = figure.rowCount > 0;
  const text =
    measure.statistic === 'count' && hasRows
      ? locale.formatNumber(figure.rowCount)
      : formatFigure(figure, measure, locale);
  return (
    <FigureLink figure={figure} label={`${text}, ${caption}`} style={styles.link}>
      <Text variant="title" color={hasRows ? 'text' : 'secondaryText'}>
        {text}
      </Text>
      <Caption>{caption}</Caption>
    </FigureLink>
  );
}

/** A remark beside a `FigureValue`, such as a streak. */
export function FigureNote({ figure, text }: { figure: Pick<Figure, 'scope'>; text: string }) {
  return (
    <FigureLink figure={figure} label={text} style={[styles.link, styles.note]}>
      <Caption style={styles.noteText}>{text}</Caption>
    </FigureLink>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
  },
  note: { marginLeft: 'auto', alignSelf: 'flex-end', justifyContent: 'flex-end' },
  noteText: { textAlign: 'right' },
});
