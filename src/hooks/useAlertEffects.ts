import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { AlertKind } from '../../domain/model/alert';
import { showToast } from '../services/feedback/toast';
import { navigationRef } from './navigation/navigationRef';
import { openLink } from './navigation/openLink';
import { alertStore, setPendingLink, setVisibleChat } from '../services/alerts/alertStore';
import type { Tone } from '../theme';

const ALERT_TONES: Partial<Record<AlertKind, Tone>> = {
  emergency_cancelled: 'warning',
  called_again: 'warning',
  hand_over_declined: 'warning',
  shift_end: 'warning',
  test: 'success',
};

export function useAlertToasts(): void {
  useEffect(
    () =>
      alertStore.subscribe(({ lastOneShotAlert }, previous) => {
        if (lastOneShotAlert === null || lastOneShotAlert === previous.lastOneShotAlert) return;
        const { kind, title, body } = lastOneShotAlert;
        showToast(`${title}\n${body}`, ALERT_TONES[kind] ?? 'primary');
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

/** Opens the link of a tapped notification. After a cold start, that waits for the navigator. */
export function usePendingLinkNavigation(): void {
  const pendingLink = useStore(alertStore, (state) => state.pendingLink);
  useEffect(() => {
    if (pendingLink === null) return;
    const openPendingLink = () => {
      setPendingLink(null);
      openLink(pendingLink);
    };
    if (!navigationRef.isReady()) return navigationRef.addListener('ready', openPendingLink);
    openPendingLink();
  }, [pendingLink]);
}
