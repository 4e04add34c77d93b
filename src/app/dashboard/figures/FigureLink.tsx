import { useNavigation } from '@react-navigation/native';

import { Touchable, type TouchableProps } from '@/components/common/Touchable';
import type { Figure } from '@/core/dashboard/figures';

/** Opens the rows behind `figure`. Every number, bar and point is one of these. */
export function FigureLink({
  figure,
  ...props
}: Omit<TouchableProps, 'onPress'> & { figure: Pick<Figure, 'scope'> }) {
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityHint="Lists the rows behind this figure"
      {...props}
      onPress={() => navigation.navigate('FigureRows', figure.scope)}
    />
  );
}
