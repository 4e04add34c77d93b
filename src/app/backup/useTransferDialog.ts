import { useEffect, useRef, useState } from 'react';

import { describeCause } from '@/core/errors/userError';
import type { ProblemGroup } from '@/core/transfer/problemLog';
import type { TransferOptions, TransferProgress } from '@/core/transfer/progress';

export type TransferChoice = { label: string; onPress: () => void };

/** The outcome of one step. `primaryChoice` defaults to closing the dialog. */
export type TransferReport = {
  title: string;
  paragraphs: (string | false)[];
  warning?: string | false;
  errorMessage?: string;
  problems?: ProblemGroup[];
  choices?: TransferChoice[];
  primaryChoice?: TransferChoice;
};

export type RunningTransfer = { title: string; progress: TransferProgress; cancel: () => void };

export type TransferLabels = {
  runningTitle: string;
  stoppedTitle: string;
  /** What a cancelled or interrupted step leaves behind. */
  stoppedMessage: string;
};

/** Shows the progress of `runStep`, then its report. A `null` report closes the dialog. */
export type StartTransfer = (
  labels: TransferLabels,
  runStep: (options: TransferOptions) => Promise<TransferReport | null>,
) => void;

/** The state of the one dialog that backup, restore, export and import share. */
export function useTransferDialog() {
  const [view, setView] = useState<RunningTransfer | TransferReport | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const startTransfer: StartTransfer = (labels, runStep) => {
    const controller = new AbortController();
    controllerRef.current = controller;
    const { signal } = controller;
    let hasPassedCheck = false;

    function onProgress(progress: TransferProgress) {
      hasPassedCheck = progress.phase !== 'checking';
      setView({ title: labels.runningTitle, progress, cancel: () => controller.abort() });
    }

    onProgress({ phase: 'checking', percent: 0 });
    runStep({ signal, onProgress }).then(setView, (error: unknown) =>
      setView({
        title: labels.stoppedTitle,
        errorMessage: signal.aborted
          ? undefined
          : describeCause(error, 'A file could not be read or written.'),
        paragraphs: [hasPassedCheck ? labels.stoppedMessage : 'Your journal is unchanged.'],
      }),
    );
  };

  return { view, startTransfer, closeDialog: () => setView(null) };
}
