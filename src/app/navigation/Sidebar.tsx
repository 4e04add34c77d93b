import { ScrollView } from 'react-native';

import { useOpenSection } from '@/app/routing/useOpenSection';
import { AppMark } from '@/components/art/AppMark';
import { Icon } from '@/components/common/Icon';
import { Panel } from '@/components/common/Panel';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';

import { SECTION_NAMES, SECTIONS, type SectionName } from './routes';

export function Sidebar({ selectedName }: { selectedName: SectionName | undefined }) {
  const styles = useStyles();
  return (
    <Panel role="navigation" gap="medium" style={styles.sidebar}>
      <Row style={styles.brand}>
        <AppMark size={38} />
        <Text variant="heading" numberOfLines={1} isFlexible style={styles.brandName}>
          Daystrand
        </Text>
      </Row>
      <ScrollView role="tablist" aria-label="Sections" contentContainerStyle={styles.items}>
        {SECTION_NAMES.map((name) => (
          <SidebarItem key={name} name={name} isSelected={name === selectedName} />
        ))}
      </ScrollView>
    </Panel>
  );
}

function SidebarItem({ name, isSelected }: { name: SectionName; isSelected: boolean }) {
  const styles = useStyles();
  const openSection = useOpenSection();
  const { title, icon } = SECTIONS[name];
  const color = isSelected ? 'text' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      label={title}
      aria-selected={isSelected}
      onPress={() => openSection({ screen: name })}
      style={[
        styles.item,
        isSelected && styles.selectedItem,
        name === 'Settings' && styles.lastItem,
      ]}
    >
      <Icon icon={icon} size={20} color={color} />
      <Text variant={isSelected ? 'labelStrong' : 'label'} color={color} isFlexible>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sidebar: { width: '15%', minWidth: 180, maxWidth: 210 },
  brand: { padding: SPACING.small },
  brandName: { fontSize: 20, lineHeight: 28 },
  items: { flexGrow: 1, gap: SPACING.small },
  item: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.medium,
    borderLeftWidth: 3,
    borderLeftColor: 'transparent',
  },
  selectedItem: { backgroundColor: colors.field, borderLeftColor: colors.outline },
  lastItem: { marginTop: 'auto' },
}));
