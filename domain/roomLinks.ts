import { normalizeCode } from './codes';

const ROOM_URL_PATTERN = /^(?:https?:\/\/[^/]+|wardlight:\/{1,2})\/r\/([^/?#]+)\/?(?:[?#].*)?$/i;

/** The inverse of `buildRoomUrl`. Returns null for other text; the code itself is not validated. */
export function parseRoomCode(url: string): string | null {
  const roomCode = ROOM_URL_PATTERN.exec(url.trim())?.[1];
  return roomCode === undefined ? null : normalizeCode(roomCode);
}
