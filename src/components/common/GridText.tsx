import { MAX_GRID_FONT_SCALE } from '@/constants/typography';

import { Text, type TextProps } from './Text';

/** Text in a column of the planner or the meal grid, where it can grow only so far. */
export function GridText(props: TextProps) {
  return <Text variant="small" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE} {...props} />;
}
