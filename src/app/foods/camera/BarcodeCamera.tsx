import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Column } from '@/components/common/Stack';
import { showErrorToast } from '@/stores/toast';

import { cameraSupport } from './cameraSupport';
import { useCameraAccess } from './useCameraAccess';
import { Viewfinder } from './Viewfinder';

/** The viewfinder, or why there is none and how to get it. */
export function BarcodeCamera({ onScan }: { onScan: (code: string) => void }) {
  const { access, requestAccess } = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);
  const { deniedInstructions, openSettings } = cameraSupport;

  function retryCamera() {
    setHasFailed(false);
    requestAccess();
  }

  if (access === undefined) return <Notice message="Waiting for the camera…" />;
  if (access === 'granted' && !hasFailed) {
    return <Viewfinder onScan={onScan} onError={() => setHasFailed(true)} />;
  }

  const isDenied = access === 'denied';
  return (
    <Column>
      <Notice
        icon={CameraOff}
        message={`${isDenied ? 'The camera is not allowed' : 'No camera is available'}. Type the barcode below.`}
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
