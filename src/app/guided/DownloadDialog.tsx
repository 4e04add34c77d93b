import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/app/data/services';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { Notice } from '@/components/common/Notice';
import { ProgressRing } from '@/components/common/ProgressRing';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';

import { useAbortableTask } from './useAbortableTask';

type DownloadDialogProps = { onDownloaded: () => void; onClose: () => void };

/** Asks before the browser downloads its model, and then shows the progress. */
export function DownloadDialog({ onDownloaded, onClose }: DownloadDialogProps) {
  const { guidedModel } = useServices();
  const { state, runTask } = useAbortableTask();
  const [progress, setProgress] = useState(0);

  function startDownload() {
    runTask(async (signal) => guidedModel.downloadModel?.(setProgress, signal), onDownloaded);
  }

  return (
    <Dialog
      title="Download the on-device AI?"
      onClose={onClose}
      actions={
        <>
          <Button label="Cancel" isFlexible onPress={onClose} />
          <Button
            label="Download"
            variant="primary"
            isFlexible
            isDisabled={state.status === 'pending'}
            onPress={startDownload}
          />
        </>
      }
    >
      <Text style={styles.message}>
        Your browser first needs to download its AI model from the browser’s maker. It is several
        gigabytes. After that it works offline, and what you write stays on this device.
      </Text>
      {state.status === 'pending' && (
        <Notice
          message={progress < 1 ? `Downloading: ${Math.floor(progress * 100)}%` : 'Getting ready'}
          action={<ProgressRing progress={progress} />}
        />
      )}
      {state.status === 'failed' && (
        <Notice
          tone="red"
          message="The download did not finish. Check your connection and free space, and try again."
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ message: { padding: SPACING.small } });
