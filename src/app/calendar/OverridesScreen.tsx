import { FlashList } from '@shopify/flash-list';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import { StyleSheet } from 'react-native';

import { useOpenSection } from '@/app/routing/useOpenSection';
import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { Panel } from '@/components/common/Panel';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { BackButton } from '@/components/ui/BackButton';
import { SPACING } from '@/constants/layout';
import type { CalendarOverride } from '@/core/calendar/overrides';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';

import { OVERRIDE_MODES } from './overrideModes';
import { useOverrides, useRemoveOverride } from './overrideQueries';

export function OverridesScreen() {
  const overridesQuery = useOverrides();
  const openSection = useOpenSection();
  return (
    <Screen
      header={
        <ScreenHeader
          title="Calendar overrides"
          subtitle="Events you hid, or marked busy or free"
        />
      }
      actions={<BackButton />}
    >
      <QueryView query={overridesQuery}>
        {(overrides) =>
          overrides.length === 0 ? (
            <EmptyState
              icon={CalendarCog}
              message="No overrides. Open a calendar event in the planner to hide it, or to mark it busy or free."
            >
              <Button
                label="Go to the planner"
                onPress={() => openSection({ screen: 'Planner' })}
              />
            </EmptyState>
          ) : (
            <FlashList
              data={overrides}
              keyExtractor={(override) => override.id}
              renderItem={({ item }) => <OverrideRow override={item} />}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function OverrideRow({ override }: { override: CalendarOverride }) {
  const { formatDay } = useLocale();
  const removeOverride = useRemoveOverride();
  const { icon, stateLabel } = OVERRIDE_MODES[override.mode];
  const scopeLabel = override.day === null ? 'Whole series' : formatDay(override.day);

  return (
    <Panel style={styles.row}>
      <Row gap="medium">
        <Icon icon={icon} />
        <Column gap="none" isFlexible>
          <Text numberOfLines={3}>{override.title}</Text>
          <Caption>{joinLabels(stateLabel, scopeLabel)}</Caption>
        </Column>
        <Button
          label="Remove"
          aria-label={`Remove override: ${override.title}, ${scopeLabel}`}
          onPress={() => removeOverride.mutate(override)}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ row: { marginBottom: SPACING.small } });
