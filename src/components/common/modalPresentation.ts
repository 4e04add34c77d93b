export type Presentation = 'modal' | 'overlay';

// An unmounted `Modal` does not report the end of its dismissal.
const DISMISSAL_DURATION_MS = 100;

let openLayerCount = 0;
let dismissalEndTime = 0;

/**
 * Allows one `Modal` at a time, for iOS. A `Modal` that opens beside another, or that closes together
 * with a nested one, leaves an invisible view that blocks every touch. Further layers therefore use
 * an overlay. The first does not, because an overlay would cover the system's pickers.
 *
 * Returns the function to call when the layer closes.
 */
export function requestPresentation(onReady: (presentation: Presentation) => void): () => void {
  openLayerCount++;
  let timer: ReturnType<typeof setTimeout> | undefined;
  if (openLayerCount > 1) onReady('overlay');
  else if (performance.now() >= dismissalEndTime) onReady('modal');
  else timer = setTimeout(() => onReady('modal'), DISMISSAL_DURATION_MS);

  return () => {
    clearTimeout(timer);
    openLayerCount--;
    dismissalEndTime = performance.now() + DISMISSAL_DURATION_MS;
  };
}
