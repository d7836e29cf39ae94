import { buildRoomUrl } from '../../../domain/codes';
import type { Room } from '../../../domain/model/hospital';
import { getAppServices } from '../appServices';

export function getRoomUrl({ roomCode }: Pick<Room, 'roomCode'>): string {
  return buildRoomUrl(getAppServices().settings.webOrigin, roomCode);
}

/** In two groups, for reading aloud and typing. */
export function formatRoomCode({ roomCode }: Pick<Room, 'roomCode'>): string {
  const half = roomCode.length / 2;
  return `${roomCode.slice(0, half)} ${roomCode.slice(half)}`;
}
