/** A quarter of a frame, which leaves the rest for input and rendering. */
const SLICE_DURATION_MS = 4;

/** Returns a function to await between steps of long work. It yields once a slice is used up. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < SLICE_DURATION_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    sliceStart = performance.now();
  };
}
