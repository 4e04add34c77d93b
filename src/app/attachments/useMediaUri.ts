import { useEffect, useState } from 'react';

import { useServices } from '@/app/data/services';
import type { MediaServices } from '@/core/attachments/mediaServices';
import {
  loadThumbnail,
  type MediaSource,
  type UnavailableReason,
} from '@/core/attachments/thumbnails';
import type { UriHandle } from '@/core/files/file';

type MediaUri =
  { status: 'ready'; uri: string } | { status: 'loading' | UnavailableReason; uri?: undefined };

type MediaRequest = MediaSource & { variant: 'thumbnail' | 'original' };

const LOADING: MediaUri = { status: 'loading' };

// A missing file can arrive through a sync or a restore in any window.
const MISSING_FILE_POLL_INTERVAL_MS = 3_000;

async function loadFile(services: MediaServices, request: MediaRequest, signal: AbortSignal) {
  if (request.variant === 'thumbnail') return loadThumbnail(services, request, signal);
  return (await services.fileStore.getFile(request.fileId)) ?? 'missing';
}

function subscribeToMediaUri(
  services: MediaServices,
  request: MediaRequest,
  listener: (mediaUri: MediaUri) => void,
): () => void {
  const subscription = new AbortController();
  const { signal } = subscription;
  let handle: UriHandle | undefined;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  async function loadUri() {
    const result = await loadFile(services, request, signal).catch(() => 'undecodable' as const);
    if (signal.aborted) return;
    if (result === 'missing') {
      pollTimer = setTimeout(() => void loadUri(), MISSING_FILE_POLL_INTERVAL_MS);
    }
    if (typeof result === 'string') return listener({ status: result });
    handle = result.acquireUri();
    listener({ status: 'ready', uri: handle.uri });
  }

  void loadUri();
  return () => {
    subscription.abort();
    clearTimeout(pollTimer);
    handle?.release();
  };
}

/** An address for a photo or video, which is released when the component stops showing it. */
export function useMediaUri(
  { fileId, mimeType }: MediaSource,
  variant: MediaRequest['variant'],
): MediaUri {
  const services = useServices();
  const [loaded, setLoaded] = useState<{ fileId: string; mediaUri: MediaUri }>();

  useEffect(() => {
    const unsubscribe = subscribeToMediaUri(services, { fileId, mimeType, variant }, (mediaUri) =>
      setLoaded({ fileId, mediaUri }),
    );
    return () => {
      unsubscribe();
      setLoaded(undefined);
    };
  }, [services, fileId, mimeType, variant]);

  // A recycled list cell must not show the photo of its previous entry.
  return loaded?.fileId === fileId ? loaded.mediaUri : LOADING;
}
