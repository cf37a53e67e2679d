import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '../services';

export async function pickDeviceFile(): Promise<PickedFile | null> {
  // Apps save an export under varying MIME types, so every type is offered.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (!asset) {
    return null;
  }
  const file = new File(asset.uri);
  return { sizeBytes: file.size, readText: () => file.text() };
}
