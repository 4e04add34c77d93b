import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Dialog } from '@/components/common/Dialog';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import type { Option } from '@/components/common/Select';
import { SPACING } from '@/constants/layout';
import type { CalendarEvent } from '@/core/calendar/calendarEvents';
import type { OverrideScope } from '@/core/calendar/overrides';
import type { OverrideMode } from '@/core/database/schema/calendar';

import { EventSummary } from './EventSummary';
import { OVERRIDE_MODES } from './overrideModes';
import { useOverride, useRemoveOverride, useSetOverride } from './overrideQueries';

const MODE_OPTIONS = (['busy', 'free', 'hide'] as const).map((mode) => ({
  value: mode,
  label: OVERRIDE_MODES[mode].label,
}));

const SCOPE_OPTIONS: Option<OverrideScope>[] = [
  { value: 'occurrence', label: 'This event' },
  { value: 'series', label: 'Whole series' },
];

type CalendarEventDialogProps = { event: CalendarEvent; onClose: () => void };

/** Shows a read-only calendar event, and sets or removes its override. */
export function CalendarEventDialog({ event, onClose }: CalendarEventDialogProps) {
  const initialMode = event.isBusy ? 'busy' : 'free';
  const [mode, setMode] = useState<OverrideMode>(initialMode);
  const [scope, setScope] = useState<OverrideScope>('occurrence');
  const { data: override } = useOverride(event);
  const setOverride = useSetOverride();
  const removeOverride = useRemoveOverride();

  function saveOverride() {
    if (mode !== initialMode || scope === 'series') setOverride.mutate({ event, scope, mode });
    onClose();
  }

  function resetOverride() {
    if (override) removeOverride.mutate(override);
    onClose();
  }

  return (
    <Dialog
      title={event.title}
      onClose={onClose}
      actions={
        <>
          {override && (
            <Button
              label={override.day === null ? 'Remove series override' : 'Remove override'}
              onPress={resetOverride}
            />
          )}
          <Button label="Save" variant="primary" isFlexible onPress={saveOverride} />
        </>
      }
    >
      <EventSummary event={event} />
      <Caption style={styles.hint}>In Daystrand only, treat it as:</Caption>
      <SegmentedControl label="Show as" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      <Caption aria-live="polite" style={styles.hint}>
        {OVERRIDE_MODES[mode].effect}
      </Caption>
      {event.occurrenceKey !== null && (
        <SegmentedControl
          label="Apply to"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={setScope}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  hint: { padding: SPACING.small },
});
