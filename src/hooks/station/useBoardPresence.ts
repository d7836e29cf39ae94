import { useEffect, useEffectEvent, useRef } from 'react';
import { reportOpenBoard } from '../../services/connection/memberConnection';
import { acknowledgeCalls } from '../../services/station/acknowledgeCalls';
import { keepScreenAwake } from '../../services/station/keepAwake';
import type { Board } from './useBoard';

const ACKNOWLEDGEMENT_RETRY_MS = 2000;

function useCallAcknowledgement(sentCallIds: string[]): void {
  const isSending = useRef(false);
  const firstCallId = sentCallIds[0];

  const sendAcknowledgement = useEffectEvent(() => {
    if (isSending.current) return;
    isSending.current = true;
    acknowledgeCalls(sentCallIds)
      .catch((error: unknown) => console.warn('acknowledgeCalls failed and will be retried', error))
      .finally(() => {
        isSending.current = false;
      });
  });

  useEffect(() => {
    if (firstCallId === undefined) return;
    sendAcknowledgement();
    const timer = setInterval(() => sendAcknowledgement(), ACKNOWLEDGEMENT_RETRY_MS);
    return () => clearInterval(timer);
  }, [firstCallId]);
}

/** While the board is active, keeps the screen on and tells the server what the board receives. */
export function useBoardPresence(board: Board, isActive: boolean): void {
  const joinedDepartmentIds = board.selectedDepartments.map(({ id }) => id).join();

  useEffect(() => (isActive ? keepScreenAwake() : undefined), [isActive]);

  useEffect(() => {
    if (!isActive || joinedDepartmentIds === '') return;
    reportOpenBoard(joinedDepartmentIds.split(','));
    return () => reportOpenBoard([]);
  }, [isActive, joinedDepartmentIds]);

  const deliveredCalls = isActive && board.isCurrent ? board.monitoredCalls : [];
  useCallAcknowledgement(
    deliveredCalls.filter(({ status }) => status === 'sent').map(({ id }) => id),
  );
}
