import { patientOutbox } from '../../services/chat/patientOutbox';

export { PatientChatScreen as RoomChat } from '../chat/PatientChatScreen';

/** Sends the messages that a restart left unsent. */
export async function prepareRoomChat(): Promise<void> {
  await patientOutbox.resume();
}
