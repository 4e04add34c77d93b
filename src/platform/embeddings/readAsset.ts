import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** In a release build, `downloadAsync` only copies the asset out of the app's package. */
export async function readAsset(assetId: number): Promise<ArrayBuffer> {
  const { localUri, uri } = await Asset.fromModule(assetId).downloadAsync();
  return new File(localUri ?? uri).arrayBuffer();
}
