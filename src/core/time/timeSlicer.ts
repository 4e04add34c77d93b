/** A quarter of a frame, which leaves the rest for input and rendering. */
const BACKGROUND_SLICE_MS = 4;

/** For work that the user waits for. A browser delays each yield by up to 4 ms. */
export const FOREGROUND_SLICE_MS = 30;

/** Returns a function to await between steps of long work. It yields once a slice is used up. */
export function createTimeSlicer(sliceDurationMs = BACKGROUND_SLICE_MS): () => Promise<void> {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < sliceDurationMs) return;
    await new Promise((resolve) => setTimeout(resolve));
    sliceStart = performance.now();
  };
}
