import { Asset } from 'expo-asset';

export async function readAsset(assetId: number): Promise<ArrayBuffer> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}.`);
  return response.arrayBuffer();
}
