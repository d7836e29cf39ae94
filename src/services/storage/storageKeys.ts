// Keys that separately downloaded code shares: the launch screen, the room and the chat.

export const LANGUAGE_KEY = 'wardlight.language';

export function getRoomKey(roomCode: string): string {
  return `wardlight.room.v1.${roomCode}`;
}

export const PATIENT_CHAT_CACHE_KEY = 'wardlight.patientChatCache';

export const BEDSIDE_KEY = 'wardlight.bedside.v1';

export const SESSION_KEY = 'wardlight.session.v1';
