import type { Colors } from '@/constants/palettes';
import type { Band } from '@/core/meals/bands';

export function getBandFill(colors: Colors, band: Band | null): string {
  return band ? colors[band].fill : colors.field;
}
