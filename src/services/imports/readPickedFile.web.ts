import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readPickedFile({ file, name }: DocumentPickerAsset): Promise<Uint8Array> {
  if (file === undefined) throw new Error(`The picker returned no File for "${name}"`);
  return new Uint8Array(await file.arrayBuffer());
}
