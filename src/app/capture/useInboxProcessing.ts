import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/app/data/services';
import { useLifecycle } from '@/app/data/useLifecycle';
import { useEntryNavigation } from '@/app/entries/useEntryNavigation';
import type { AppliedRequest } from '@/core/capture/applyRequest';
import type { CaptureOutcome } from '@/core/capture/processInbox';
import { showErrorToast, showToast } from '@/stores/toast';
import { waitUntilUnlocked } from '@/stores/viewer';

import { processCaptures } from './processCaptures';

export function useAppliedToast() {
  const { openEntry } = useEntryNavigation();
  return ({ message, entryId }: AppliedRequest) =>
    showToast({ message, action: { label: 'Open', onPress: () => openEntry(entryId) } });
}

/** Handles what arrives from outside at once, and shows the result once the app is unlocked. */
export function useInboxProcessing(): void {
  const services = useServices();
  const { createEntry, editEntry } = useEntryNavigation();
  const showAppliedToast = useAppliedToast();

  async function showOutcomes(outcomes: CaptureOutcome[]): Promise<void> {
    await waitUntilUnlocked();
    for (const outcome of outcomes) {
      if (outcome.type === 'applied') showAppliedToast(outcome);
      if (outcome.type === 'drafted') editEntry(outcome.entryId);
      if (outcome.type === 'editorRequested') createEntry('note');
    }
    // There is one toast at a time, and an error takes precedence.
    const failure = outcomes.find((outcome) => outcome.type === 'error');
    if (failure) showErrorToast(failure.error);
  }

  function checkInbox(): void {
    processCaptures(services).then(showOutcomes).catch(showErrorToast);
  }

  useLifecycle((state) => {
    if (state === 'foreground') checkInbox();
  });
  const handleArrival = useEffectEvent(checkInbox);
  useEffect(() => {
    handleArrival();
    return services.captureInbox.subscribe(() => handleArrival());
  }, [services]);
}
