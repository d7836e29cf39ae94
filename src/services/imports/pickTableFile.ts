import { getDocumentAsync } from 'expo-document-picker';
import { readTableFile } from '../../../domain/tables/readTable';
import { MAX_FILE_BYTE_COUNT, type TableSource } from '../../../domain/tables/sheet';
import { readPickedFile } from './readPickedFile';

export interface TableFile {
  name: string;
  source: TableSource;
}

/** Resolves to null if the user cancels. Any file type is offered: systems disagree on CSV's. */
export async function pickTableFile(): Promise<TableFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (asset === undefined) return null;
  const source: TableSource =
    (asset.size ?? 0) > MAX_FILE_BYTE_COUNT
      ? { error: { code: 'tooLarge' } }
      : await readTableFile(asset.name, await readPickedFile(asset));
  return { name: asset.name, source };
}
