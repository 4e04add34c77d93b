/** Loads the WebAssembly build that ships with the app. It must precede any import of Skia. */
export async function loadSkia(): Promise<void> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (fileName: string) => `/generated/${fileName}` });
}
