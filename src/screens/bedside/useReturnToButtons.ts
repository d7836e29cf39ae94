import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useIdleTimeout } from '../../hooks/bedside/useIdleTimeout';
import type { BedsideSession } from '../../services/bedside/bedsideSession';
import { patientOutbox } from '../../services/chat/patientOutbox';
import { deleteRecording } from '../../services/chat/recordingFiles';
import type { RoomViewProps } from '../patient/useRoomFlow';

export const IDLE_TIMEOUTS_MS = {
  /** A call that ended as expected, with nothing left to read. */
  finishedCall: 10_000,
  /** Longer than a hands-free voice recording. */
  default: 3 * 60_000,
  /** "Do you still need help?", which shows the unsent text. */
  expiredCall: 60 * 60_000,
};

type Flow = RoomViewProps['flow'];

const isHomeView = ({ view }: Flow) => ['landing', 'not_found', 'suspended'].includes(view);

/** Null while a call is open or being sent, and when there is nothing to return from. */
function getIdleTimeoutMs(flow: Flow, hasUnsentMessage: boolean): number | null {
  const { activeCall, lastCall, requests, delivery, outcome } = flow.state;
  if (activeCall || isHomeView(flow)) return null;
  if (delivery === 'expired') return IDLE_TIMEOUTS_MS.expiredCall;
  if (requests.length > 0) return null;
  const isFinished = flow.view === 'outcome' && (outcome === 'resolved' || outcome === 'cancelled');
  const hasTextToRead = hasUnsentMessage || lastCall?.hasMessages;
  return isFinished && !hasTextToRead ? IDLE_TIMEOUTS_MS.finishedCall : IDLE_TIMEOUTS_MS.default;
}

/**
 * Returns an unused screen to the two buttons. Whenever they show without an open call, everything
 * that the previous patient sent, received or typed is erased.
 */
export function useReturnToButtons(flow: Flow, session: BedsideSession, activityKey: string): void {
  const { text, recording, onChangeText, onChangeRecording } = flow.writtenReason;
  const hasUnsentMessage = useStore(patientOutbox.store, ({ messages }) =>
    messages.some(({ status }) => status !== 'sent'),
  );

  // An on-screen keyboard causes no touch event. A switch types only white space.
  useIdleTimeout(getIdleTimeoutMs(flow, hasUnsentMessage), activityKey + text.trim(), () => {
    if (flow.state.delivery === 'expired') flow.session.discardExpiredCalls();
    flow.session.dismissOutcome();
    flow.openPage('home');
  });

  const erasePatientData = useEffectEvent(() => {
    if (recording) deleteRecording(recording.uri);
    onChangeText('');
    onChangeRecording(null);
    session.eraseLastCall();
  });
  const { isRestored, activeCall, requests } = flow.state;
  const hasCall = activeCall !== null || requests.some(({ kind }) => kind === 'create');
  const isIdle = isRestored && isHomeView(flow) && !hasCall;
  useEffect(() => {
    if (isIdle) erasePatientData();
  }, [isIdle]);
}
