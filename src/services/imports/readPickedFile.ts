import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export function readPickedFile({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  return new File(uri).bytes();
}
