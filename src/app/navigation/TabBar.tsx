import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Hexagon from 'lucide-react-native/icons/hexagon';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useIsKeyboardVisible } from '@/components/common/useIsKeyboardVisible';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';

import { SECTIONS, TAB_SECTION_NAMES } from './routes';

const TABS = [
  ...TAB_SECTION_NAMES.map((name) => ({ name, ...SECTIONS[name] })),
  { name: 'More', title: 'More', icon: Hexagon },
];

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) return null;

  const focusedName = state.routes[state.index]?.name;
  const selectedName = TAB_SECTION_NAMES.find((name) => name === focusedName) ?? 'More';

  return (
    <Row role="tablist" aria-label="Sections" gap="none" style={styles.bar}>
      {TABS.map(({ name, title, icon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'text' : 'secondaryText';
        return (
          <Touchable
            key={name}
            role="tab"
            label={title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon icon={icon} color={color} />
            <Text
              variant={isSelected ? 'smallStrong' : 'small'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </Text>
            <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { marginTop: SPACING.medium, borderRadius: RADIUS, backgroundColor: colors.panel },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 9 },
  underline: {
    width: '65%',
    height: 3,
    marginTop: 2,
    borderRadius: RADIUS,
    backgroundColor: colors.hairline,
  },
  selectedUnderline: { backgroundColor: colors.outline },
}));
