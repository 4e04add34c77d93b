import { useQuery } from '@tanstack/react-query';
import { Camera } from 'expo-camera';

import { useServices } from '@/app/data/services';
import { useLifecycle } from '@/app/data/useLifecycle';

import { cameraSupport } from './cameraSupport';

/** Asks for the camera on mount. `access` is `undefined` until there is an answer. */
export function useCameraAccess() {
  const { device } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['cameraAccess'],
    queryFn: () => device.runSystemPrompt(cameraSupport.requestAccess),
    gcTime: 0,
  });

  // Android's prompt itself leaves the foreground, so prompting on each return would loop.
  async function refetchIfGranted() {
    if ((await Camera.getCameraPermissionsAsync()).granted) await refetch();
  }

  useLifecycle((state) => {
    if (state === 'foreground' && data === 'denied') void refetchIfGranted();
  });

  return { access: isError ? 'unavailable' : data, requestAccess: () => void refetch() };
}
