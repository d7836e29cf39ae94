// The site's launch screen reads these keys too.

export const LANGUAGE_KEY = 'wardlight.language';

export function getRoomKey(roomCode: string): string {
  return `wardlight.room.v1.${roomCode}`;
}
