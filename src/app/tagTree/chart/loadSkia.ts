/** Skia is linked into the native app, so there is nothing to load. */
export function loadSkia(): Promise<void> {
  return Promise.resolve();
}
