import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { AlertKind } from '../../domain/model/alert';
import { showToast } from '../services/feedback/toast';
import { navigationRef } from './navigation/navigationRef';
import { openTarget } from './navigation/openLink';
import { alertStore, setPendingTarget, setVisibleChat } from '../services/alerts/alertStore';
import type { Tone } from '../theme';

const NOTICE_TONES: Partial<Record<AlertKind, Tone>> = {
  emergency_cancelled: 'warning',
  test: 'success',
};

export function useNoticeToasts(): void {
  useEffect(
    () =>
      alertStore.subscribe(({ lastNotice }, previous) => {
        if (lastNotice === null || lastNotice === previous.lastNotice) return;
        const { kind, title, body } = lastNotice;
        showToast(`${title}\n${body}`, NOTICE_TONES[kind] ?? 'primary');
      }),
    [],
  );
}

/** While `isVisible`, the messages of the call cause no alert. */
export function useVisibleChat(callId: string, isVisible: boolean): void {
  useEffect(() => {
    if (!isVisible) return;
    setVisibleChat(callId);
    return () => setVisibleChat(null);
  }, [callId, isVisible]);
}

/** Opens the target of a tapped notification. After a cold start, that waits for the navigator. */
export function usePendingTargetNavigation(): void {
  const pendingTarget = useStore(alertStore, (state) => state.pendingTarget);
  useEffect(() => {
    if (pendingTarget === null) return;
    const openPendingTarget = () => {
      setPendingTarget(null);
      openTarget(pendingTarget);
    };
    if (!navigationRef.isReady()) return navigationRef.addListener('ready', openPendingTarget);
    openPendingTarget();
  }, [pendingTarget]);
}
