import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseRoomRange } from '../../../domain/rooms/roomRange';
import { parsePastedRooms, type RoomSource } from '../../../domain/rooms/roomTable';
import { pickRoomFile, type RoomFile } from '../../services/admin/pickRoomFile';

export const SOURCE_KINDS = ['range', 'file', 'paste'] as const;
type SourceKind = (typeof SOURCE_KINDS)[number];

interface SourceInput {
  kind: SourceKind;
  roomsText: string;
  bedsText: string;
  pastedText: string;
  file: RoomFile | null;
}

/** Holds the input of all three kinds, so that switching between them loses nothing. */
export function useRoomSource(initialKind: SourceKind) {
  const { t } = useTranslation();
  const [input, setInput] = useState<SourceInput>({
    kind: initialKind,
    roomsText: '',
    bedsText: '',
    pastedText: '',
    file: null,
  });
  const headings = useMemo(
    () => ({
      department: t('common.department'),
      room: t('roomImport.columns.room'),
      bed: t('roomImport.columns.bed'),
    }),
    [t],
  );

  const source = useMemo((): RoomSource | null => {
    const { kind, roomsText, bedsText, pastedText, file } = input;
    if (kind === 'file') return file?.source ?? null;
    if (kind === 'range') return roomsText.trim() ? parseRoomRange(roomsText, bedsText) : null;
    return pastedText.trim() ? parsePastedRooms(pastedText, headings) : null;
  }, [input, headings]);

  function updateInput(changes: Partial<SourceInput>) {
    setInput((current) => ({ ...current, ...changes }));
  }

  async function chooseFile() {
    const file = await pickRoomFile(headings);
    if (file !== null) updateInput({ file });
  }

  return { input, headings, source, updateInput, chooseFile };
}

export type RoomSourceState = ReturnType<typeof useRoomSource>;
