import { use, useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/app/data/services';
import { ScreenFocusContext } from '@/components/common/screenFocus';
import type { PickedFile } from '@/core/files/file';

/** Calls `listener` with the files that are dropped or pasted while this screen is in front. */
export function useIncomingFiles(listener: (files: PickedFile[]) => void): { isDragging: boolean } {
  const { mediaPicker } = useServices();
  const isScreenFocused = use(ScreenFocusContext);
  const [isDragging, setIsDragging] = useState(false);
  const handleFiles = useEffectEvent(listener);

  useEffect(() => {
    if (!isScreenFocused) return;
    return mediaPicker.subscribeToIncomingFiles?.({
      onFiles: (files) => handleFiles(files),
      onDragChange: setIsDragging,
    });
  }, [mediaPicker, isScreenFocused]);

  return { isDragging };
}
