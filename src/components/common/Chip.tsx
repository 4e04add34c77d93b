import type { LucideIcon } from 'lucide-react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  text: string;
  /** The accessible name, if it differs from `text`. */
  label?: string;
  trailingIcon?: LucideIcon;
  onPress?: () => void;
};

export function Chip({ text, label = text, trailingIcon, onPress }: ChipProps) {
  const styles = useStyles();
  const content = (
    <Row style={styles.chip}>
      <Text variant="caption" numberOfLines={1} style={styles.text}>
        {text}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={14} />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The negative margin keeps the full touch target from spreading rows of chips apart.
  target: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -6,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS,
    backgroundColor: colors.field,
  },
  text: { flexShrink: 1 },
}));
