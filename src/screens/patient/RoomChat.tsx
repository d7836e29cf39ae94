export { PatientChatScreen as RoomChat } from '../chat/PatientChatScreen';

/** Phones have the chat in their bundle. */
export function prefetchRoomChat(): void {}
