import { useKeepAwake } from 'expo-keep-awake';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Dialog } from '@/components/common/Dialog';
import { Notice } from '@/components/common/Notice';
import { Panel } from '@/components/common/Panel';
import { ProgressRing } from '@/components/common/ProgressRing';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import type { ProblemGroup } from '@/core/transfer/problemLog';
import type { TransferPhase, TransferProgress } from '@/core/transfer/progress';
import { useLocale } from '@/stores/locale';

import type { RunningTransfer, TransferReport } from './useTransferDialog';

type TransferDialogProps = { view: RunningTransfer | TransferReport; onClose: () => void };

const PHASE_LABELS: Record<TransferPhase, string> = {
  checking: 'Checking',
  entries: 'Copying entries',
  files: 'Copying photos and files',
};

/** Stays mounted from step to step, since iOS cannot swap two modals at once. */
export function TransferDialog({ view, onClose }: TransferDialogProps) {
  if ('progress' in view) {
    return (
      <Dialog
        title={view.title}
        onClose={view.cancel}
        ignoresScrimPress
        actions={<Button label="Cancel" isFlexible onPress={view.cancel} />}
      >
        <ProgressView {...view.progress} />
      </Dialog>
    );
  }

  const { choices = [], primaryChoice = { label: 'Done', onPress: onClose } } = view;
  return (
    <Dialog
      title={view.title}
      onClose={onClose}
      actions={[...choices, primaryChoice].map((choice) => (
        <Button
          key={choice.label}
          {...choice}
          variant={choice === primaryChoice ? 'primary' : 'outline'}
          isFlexible
        />
      ))}
    >
      <ReportView {...view} />
    </Dialog>
  );
}

function ProgressView({ phase, percent }: TransferProgress) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Panel
      accessible
      role="progressbar"
      aria-label={PHASE_LABELS[phase]}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Row gap="large">
        <ProgressRing progress={percent / 100} size={48} />
        <Column gap="none" isFlexible>
          <Text variant="labelStrong">{PHASE_LABELS[phase]}</Text>
          <Caption>Keep Daystrand open.</Caption>
        </Column>
        <Text variant="title">{percent}%</Text>
      </Row>
    </Panel>
  );
}

function ReportView({ paragraphs, warning, errorMessage, problems = [] }: TransferReport) {
  return (
    <>
      {errorMessage ? <Notice tone="red" icon={TriangleAlert} message={errorMessage} /> : null}
      <Column role="status" gap="medium" style={styles.inset}>
        {paragraphs.map((paragraph) => paragraph && <Text key={paragraph}>{paragraph}</Text>)}
      </Column>
      {warning ? <Notice tone="amber" icon={TriangleAlert} message={warning} /> : null}
      {problems.length > 0 && (
        <Text variant="labelStrong" role="heading" aria-level={3} style={styles.inset}>
          Skipped
        </Text>
      )}
      {problems.map((group) => (
        <ProblemPanel key={group.reason} {...group} />
      ))}
    </>
  );
}

function ProblemPanel({ reason, count, names }: ProblemGroup) {
  const { formatNumber } = useLocale();
  const unlistedCount = count - names.length;
  return (
    <Panel>
      <Row gap="medium" style={styles.reason}>
        <Text isFlexible>{reason}</Text>
        <Text variant="labelStrong">{formatNumber(count)}</Text>
      </Row>
      <Caption selectable>
        {names.join('\n')}
        {unlistedCount > 0 && `\nand ${formatNumber(unlistedCount)} more`}
      </Caption>
    </Panel>
  );
}

const styles = StyleSheet.create({
  inset: { padding: SPACING.small },
  reason: { alignItems: 'flex-start' },
});
