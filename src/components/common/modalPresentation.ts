export type Presentation = 'modal' | 'overlay';

// An unmounted `Modal` does not report the end of its dismissal.
const DISMISSAL_DURATION_MS = 100;

let isModalInUse = false;
let dismissalEndTime = 0;

/**
 * Allows one `Modal` at a time, for iOS. A `Modal` that opens beside another, or that closes together
 * with a nested one, leaves an invisible view that blocks every touch. Further layers therefore use
 * an overlay. The first does not, because an overlay would cover the system's pickers.
 *
 * Returns the function to call when the layer closes.
 */
export function requestPresentation(onReady: (presentation: Presentation) => void): () => void {
  if (isModalInUse) {
    onReady('overlay');
    return () => undefined;
  }

  isModalInUse = true;
  let timer: ReturnType<typeof setTimeout> | undefined;
  if (performance.now() >= dismissalEndTime) onReady('modal');
  else timer = setTimeout(() => onReady('modal'), DISMISSAL_DURATION_MS);

  return () => {
    clearTimeout(timer);
    isModalInUse = false;
    dismissalEndTime = performance.now() + DISMISSAL_DURATION_MS;
  };
}
