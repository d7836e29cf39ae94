import { once } from 'es-toolkit';
import { changeLanguage } from '../../i18n/language';
import { restoreLastDepartment } from '../admin/lastDepartment';
import { startRinging } from '../alerts/ringing';
import { startAlerts, startSharedPostAlerts } from '../alerts/startAlerts';
import { startOpenCalls } from '../calls/openCalls';
import { clearBedLists } from '../careTeams/bedLists';
import { clearStaffChat, staffChatCache, staffOutbox } from '../chat/staffOutbox';
import { startMemberConnection } from '../connection/memberConnection';
import type { Unsubscribe } from '../firebase/types';
import { startDeviceChecks } from '../health/deviceChecks';
import { startOutageWarning } from '../health/outageWarning';
import { startHealth } from '../health/startHealth';
import { eraseStoredWifiPasswords } from '../printing/sheetOptions';
import { startBoard } from '../station/startBoard';
import { startSession } from './session';
import {
  getMember,
  getMemberId,
  getSessionLanguage,
  isMemberSession,
  sessionStore,
  type MemberSession,
} from './sessionStore';

function startServicesFor(session: MemberSession): Unsubscribe[] {
  void restoreLastDepartment();
  void staffOutbox.resume();
  void staffChatCache.restoreChats();
  // They stop in this order, so that none reacts to the reset of a later one's store.
  const stopFunctions = [
    startRinging(session.status === 'staff' ? session.staff.id : null),
    startOutageWarning(),
    startDeviceChecks(),
    startMemberConnection(),
    startBoard(getMember(session).id),
    startHealth(),
    startOpenCalls(),
    clearBedLists,
  ];
  return [...stopFunctions, session.status === 'staff' ? startAlerts() : startSharedPostAlerts()];
}

/** Runs the listeners, heartbeat and alerts of whoever is signed in, independently of React. */
const watchSession = once(() => {
  let stopFunctions: Unsubscribe[] = [];

  sessionStore.subscribe(({ session }, { session: previousSession }) => {
    const hasMemberChanged = getMemberId(session) !== getMemberId(previousSession);
    // A device can also start signed out, with the chat of a sign-in that ended meanwhile.
    if (session.status === 'signedOut' || (hasMemberChanged && isMemberSession(previousSession))) {
      void clearStaffChat();
    }
    if (hasMemberChanged) {
      stopFunctions.forEach((stop) => stop());
      stopFunctions = isMemberSession(session) ? startServicesFor(session) : [];
    }
    const language = getSessionLanguage(session);
    if (language !== null && language !== getSessionLanguage(previousSession)) {
      changeLanguage(language).catch((error: unknown) =>
        console.warn(`Catalog "${language}" failed to load`, error),
      );
    }
  });
});

let startPromise: Promise<void> | undefined;

/** Safe to call again. A start that failed, such as a failed download of the SDK, is repeated. */
export function startMemberServices(): Promise<void> {
  watchSession();
  void eraseStoredWifiPasswords();
  startPromise ??= startSession().catch((error: unknown) => {
    startPromise = undefined;
    throw error;
  });
  return startPromise;
}
