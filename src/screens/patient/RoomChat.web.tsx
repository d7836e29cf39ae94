import { ErrorState } from '../../components/common/ErrorState';
import { loadDeferredScreens, useDeferredScreens } from '../../navigation/useDeferredScreens';
import type { PatientChatScreenProps } from '../chat/PatientChatScreen';
import { PendingChatView } from './PendingChatView';

export function RoomChat(props: PatientChatScreenProps) {
  const { screens, hasFailed } = useDeferredScreens();
  if (screens) return <screens.PatientChatScreen {...props} />;
  return (
    <PendingChatView onBack={props.onBack}>
      {hasFailed ? <ErrorState size="large" onRetry={loadDeferredScreens} /> : undefined}
    </PendingChatView>
  );
}

/** Downloads the chat, and sends the messages that a reload left unsent. */
export async function prepareRoomChat(): Promise<void> {
  await (await loadDeferredScreens())?.patientOutbox.resume();
}
