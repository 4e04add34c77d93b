import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Column } from '@/components/common/Stack';
import { showErrorToast } from '@/stores/toast';

import { cameraSupport } from './cameraSupport';
import { useCameraAccess } from './useCameraAccess';
import { Viewfinder, type CodeKind } from './Viewfinder';

type BarcodeCameraProps = {
  codeKind?: CodeKind;
  /** Tells the user what to do without a camera. */
  fallbackInstruction?: string;
  onScan: (code: string) => void;
};

/** The viewfinder, or why there is none and how to get it. */
export function BarcodeCamera({
  codeKind = 'barcode',
  fallbackInstruction = 'Type the barcode below.',
  onScan,
}: BarcodeCameraProps) {
  const { access, requestAccess } = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);
  const { deniedInstructions, openSettings } = cameraSupport;

  function retryCamera() {
    setHasFailed(false);
    requestAccess();
  }

  if (access === undefined) return <Notice message="Waiting for the camera…" />;
  if (access === 'granted' && !hasFailed) {
    return <Viewfinder codeKind={codeKind} onScan={onScan} onError={() => setHasFailed(true)} />;
  }

  const isDenied = access === 'denied';
  return (
    <Column>
      <Notice
        icon={CameraOff}
        message={`${isDenied ? 'The camera is not allowed' : 'No camera is available'}. ${fallbackInstruction}`}
        detail={
          isDenied
            ? deniedInstructions
            : 'To scan, connect a camera, allow it, and close other apps that use it.'
        }
      />
      {isDenied && openSettings ? (
        <Button label="Open settings" onPress={() => void openSettings().catch(showErrorToast)} />
      ) : (
        <Button label="Try the camera again" onPress={retryCamera} />
      )}
    </Column>
  );
}
