import { lazy, Suspense, useEffect } from 'react';

import { useViewerStore } from '@/stores/viewer';

import { closeMediaViewer, useMediaViewerStore } from './mediaViewerStore';

const MediaViewer = lazy(async () => ({
  default: (await import('./viewer/MediaViewer')).MediaViewer,
}));

/** Mounted once, above the navigator, so that the viewer survives rotating the phone. */
export function MediaViewerHost() {
  const selection = useMediaViewerStore((state) => state.selection);
  const accessGeneration = useViewerStore((state) => state.generation);

  // Closes when the app locks, and when entries are blurred or hidden again.
  useEffect(() => closeMediaViewer, [accessGeneration]);

  return (
    <Suspense>{selection && <MediaViewer {...selection} onClose={closeMediaViewer} />}</Suspense>
  );
}
