import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';

import { ListRow } from './ListRow';

type SwitchRowProps = {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 48,
    padding: 3,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary, borderColor: colors.primary },
  thumb: { width: 20, height: 20, borderRadius: 3, backgroundColor: colors.secondaryText },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
