import Compass from 'lucide-react-native/icons/compass';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { EntryDraft } from '@/app/entries/useEntryDraft';
import { Button, type ButtonProps } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { MenuDialog } from '@/components/common/MenuDialog';
import { Text } from '@/components/common/Text';
import { FLOW_NAMES } from '@/core/guided/flows';
import { endSession, getSession, startSession } from '@/core/guided/guidedSession';

import { DownloadDialog } from './DownloadDialog';
import { FLOW_DETAILS } from './flowDetails';
import { useModelAvailability } from './queries';

// In a narrower window, the icon would make the label wrap.
const MIN_WIDTH_FOR_ICON = 360;

type DraftProps = Pick<EntryDraft, 'updateDocument'>;

export function GuideButton({ draft: { document, updateDocument } }: { draft: EntryDraft }) {
  const session = getSession(document);
  if (!session) return <StartButton updateDocument={updateDocument} />;
  return <EndButton hasSteps={session.steps !== null} updateDocument={updateDocument} />;
}

/** Explains why "Guide me" is disabled. */
export function UnsupportedGuideNote() {
  if (useModelAvailability().availability !== 'unavailable') return null;
  return (
    <Text variant="small" color="secondaryText" isCentered>
      Guided journaling needs a device with on-device AI
    </Text>
  );
}

function StartButton({ updateDocument }: DraftProps) {
  const { availability, refetch } = useModelAvailability();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);
  const flowItems = FLOW_NAMES.map((flowName) => ({
    ...FLOW_DETAILS[flowName],
    onPress: () => updateDocument((current) => startSession(current, flowName)),
  }));

  return (
    <>
      <CompassButton
        label="Guide me"
        isDisabled={availability === undefined || availability === 'unavailable'}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && availability === 'downloadable' && (
        <DownloadDialog onDownloaded={() => void refetch()} onClose={closeDialog} />
      )}
      {isDialogOpen && availability === 'available' && (
        <MenuDialog title="What is on your mind?" items={flowItems} onClose={closeDialog} />
      )}
    </>
  );
}

function EndButton({ hasSteps, updateDocument }: DraftProps & { hasSteps: boolean }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const endGuide = () => updateDocument(endSession);
  return (
    <>
      <CompassButton
        label="End guide"
        isActive
        onPress={hasSteps ? () => setIsConfirming(true) : endGuide}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Discard the next steps?"
          message="Your entry stays as it is."
          confirmLabel="Discard"
          onConfirm={endGuide}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function CompassButton(props: ButtonProps) {
  const { width } = useWindowDimensions();
  return <Button {...props} icon={width >= MIN_WIDTH_FOR_ICON ? Compass : undefined} isFlexible />;
}
