import { isOutage, type Outage } from '../../../domain/station/serviceHealth';
import { i18n } from '../../i18n/language';
import { enqueueNotificationTask } from '../alerts/notificationQueue';
import { playSoundOnce } from '../audio/ringer';
import type { Unsubscribe } from '../firebase/types';
import { isAppInBackground } from '../lockScreen/lockScreenStore';
import { HOME_LINK } from '../notifications/notificationLink';
import { notifier } from '../notifications/notifier';
import { isMemberSession, isOnDuty, sessionStore } from '../session/sessionStore';
import { getOpenBoard } from '../station/openBoard';
import { healthStore } from './healthStore';

const REPEAT_INTERVAL_MS = 120_000;

type WarnedOutage = Outage | 'suspension';

/** An outage does not wake someone who is off shift. */
function getOutageToWarnOf(): WarnedOutage | undefined {
  const { session } = sessionStore.getState();
  if (!isMemberSession(session) || !isOnDuty(session)) return undefined;
  return session.hospital.isSuspended ? 'suspension' : healthStore.getState().faults.find(isOutage);
}

function describeOutage(outage: WarnedOutage) {
  if (outage === 'suspension')
    return { title: i18n.t('suspension.title'), body: i18n.t('suspension.message') };
  return outage === 'connection'
    ? { title: i18n.t('alert.disconnected'), body: i18n.t('alert.disconnectedHint') }
    : { title: i18n.t(`outage.${outage}.title`), body: i18n.t(`outage.${outage}.message`) };
}

function presentWarning(outage: WarnedOutage): void {
  // An open board loops the sound, and has a snooze for it.
  if (getOpenBoard() === null) playSoundOnce('connection_lost');
  if (!isAppInBackground()) return;
  void enqueueNotificationTask(() =>
    notifier.showOneShot('outage', {
      ...describeOutage(outage),
      sound: 'connection_lost',
      link: HOME_LINK,
    }),
  );
}

/** Sounds an outage when it begins and while it lasts, also in a pocket or a hidden tab. */
export function startOutageWarning(): Unsubscribe {
  let warnedOutage: WarnedOutage | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;

  function updateWarning(): void {
    const outage = getOutageToWarnOf();
    if (outage === warnedOutage) return;
    warnedOutage = outage;
    clearInterval(timer);
    if (outage === undefined) return;
    presentWarning(outage);
    // A suspension can last for days, and nobody can go off shift during it.
    if (outage === 'suspension') return;
    timer = setInterval(() => presentWarning(outage), REPEAT_INTERVAL_MS);
  }

  const stopFunctions = [healthStore, sessionStore].map((store) => store.subscribe(updateWarning));
  return () => {
    stopFunctions.forEach((stop) => stop());
    clearInterval(timer);
  };
}
