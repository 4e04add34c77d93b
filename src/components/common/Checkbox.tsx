import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';

import { playHapticTick } from './haptics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type CheckboxProps = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  const styles = useStyles();

  function toggleChecked() {
    playHapticTick();
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={toggleChecked}
      style={styles.target}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon icon={Check} size={16} color="onPrimary" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    backgroundColor: colors.field,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
