import { getDocumentAsync } from 'expo-document-picker';
import {
  parseRoomFile,
  type ColumnHeadings,
  type RoomSource,
} from '../../../domain/rooms/roomTable';
import { readPickedFile } from './readPickedFile';

const MAX_FILE_BYTE_COUNT = 5_000_000;

export interface RoomFile {
  name: string;
  source: RoomSource;
}

/** Resolves to null if the user cancels. Any file type is offered: systems disagree on CSV's. */
export async function pickRoomFile(headings: ColumnHeadings): Promise<RoomFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (asset === undefined) return null;
  const source: RoomSource =
    (asset.size ?? 0) > MAX_FILE_BYTE_COUNT
      ? { error: { code: 'fileTooLarge' } }
      : parseRoomFile(await readPickedFile(asset), headings);
  return { name: asset.name, source };
}
