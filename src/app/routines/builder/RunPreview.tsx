import { StyleSheet, useWindowDimensions } from 'react-native';

import { getTemplateName } from '@/app/templates/templateLabels';
import { Caption } from '@/components/common/Caption';
import { Panel } from '@/components/common/Panel';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { describeSchedule } from '@/core/routines/describeSchedule';
import { isRowLeftPending, type RoutineInput } from '@/core/routines/routines';
import type { Template } from '@/core/templates/templates';
import { useLocale } from '@/stores/locale';

import { CALENDAR_DAY_COUNT, RunCalendar } from './RunCalendar';
import { useNextRuns } from '../queries';

const LISTED_RUN_COUNT = 3;
const TEXT_WIDTH = 135;

type RunPreviewProps = { input: RoutineInput; template: Template | null; isRunning: boolean };

function describeEntry(input: RoutineInput, template: Template | null): string {
  if (!template) return 'an entry';
  const name = `“${getTemplateName(template)}”`;
  const isPending = template.status === 'open' && isRowLeftPending(input, template.document);
  return isPending ? `${name} as a row to fill in` : name;
}

/** Reads the routine back as a sentence, beside a calendar of its next runs. */
export function RunPreview({ input, template, isRunning }: RunPreviewProps) {
  const locale = useLocale();
  const { fontScale } = useWindowDimensions();
  const runCount = input.frequency === 'monthly' ? LISTED_RUN_COUNT : CALENDAR_DAY_COUNT;
  const { data: runs = [] } = useNextRuns(input, runCount);
  const hasDays = input.frequency !== 'weekly' || input.weekdays !== '';

  return (
    <Panel role="group" aria-label="Preview">
      <Row gap="large" isWrapping style={styles.columns}>
        <Column gap="medium" style={[styles.text, { flexBasis: TEXT_WIDTH * fontScale }]}>
          <Text variant="heading" role="status">
            {hasDays
              ? `${describeSchedule(input, locale)}, add ${describeEntry(input, template)}.`
              : 'Choose the days it runs on.'}
          </Text>
          {runs.length > 0 && (
            <Column gap="none">
              <Caption>{isRunning ? 'Next runs' : 'If it ran from now'}</Caption>
              {runs.slice(0, LISTED_RUN_COUNT).map(({ day }) => (
                <Text key={day} variant="caption">
                  {locale.formatDayHeading(day)}
                </Text>
              ))}
            </Column>
          )}
        </Column>
        <Column style={styles.calendar}>
          <RunCalendar runDays={runs.map((run) => run.day)} />
        </Column>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  text: { flexGrow: 1, flexShrink: 1 },
  calendar: { flexGrow: 1, flexBasis: 185 },
});
