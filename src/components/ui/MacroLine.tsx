import { Caption } from '@/components/common/Caption';
import type { TextProps } from '@/components/common/Text';
import { formatMacros, formatShortMacros } from '@/core/nutrition/formatNutrition';
import type { Nutrition } from '@/core/nutrition/nutrition';
import { useLocale } from '@/stores/locale';

type MacroLineProps = TextProps & {
  nutrition: Nutrition;
  /** Shows initials without units, for narrow cells. */
  isShort?: boolean;
};

export function MacroLine({ nutrition, isShort, ...props }: MacroLineProps) {
  const { formatNumber } = useLocale();
  const formatLine = isShort ? formatShortMacros : formatMacros;
  return <Caption {...props}>{formatLine(nutrition, formatNumber)}</Caption>;
}
