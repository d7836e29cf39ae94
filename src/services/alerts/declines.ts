import { partition } from 'es-toolkit';
import superjson from 'superjson';
import * as v from 'valibot';
import type { RingingAlert } from '../../../domain/alerts/ringingAlerts';
import { declineHelpRequest } from '../calls/helpActions';
import { sendRequest } from '../firebase/requests';
import type { Unsubscribe } from '../firebase/types';
import { getServerTime } from '../serverClock';
import { createStoredValue } from '../storage/storedValue';
import { alertStore, dismissAlerts, restoreDismissals } from './alertStore';
import { BatchQueue } from './BatchQueue';

const MAX_DECLINES_PER_REQUEST = 50;
/** Far longer than the hour of alerts that a restart loads. */
const MAX_STORED_DISMISSAL_AGE_MS = 24 * 60 * 60_000;

const declineSchema = v.object({
  isHelpRequest: v.boolean(),
  requestId: v.string(),
  alertedAtMs: v.number(),
});
type Decline = v.InferOutput<typeof declineSchema>;

const storedAnswers = createStoredValue(
  'wardlight.declines.v1',
  v.object({
    staffId: v.string(),
    dismissals: v.record(v.string(), v.date()),
    unsentDeclines: v.array(declineSchema),
  }),
  superjson,
);

let queue: BatchQueue<Decline> | null = null;

async function sendDeclines(batch: Decline[]): Promise<void> {
  const [helpDeclines, callDeclines] = partition(batch, ({ isHelpRequest }) => isHelpRequest);
  const declines = callDeclines.map(({ requestId, alertedAtMs }) => ({
    callId: requestId,
    alertedAtMs,
  }));
  if (declines.length > 0) await sendRequest('handleCallRequest', 'declineCalls', { declines });
  await Promise.all(helpDeclines.map(({ requestId }) => declineHelpRequest(requestId)));
}

/** Silences this device at once, and tells the server as soon as it can be reached. */
export function declineAlert(alert: Pick<RingingAlert, 'kind' | 'requestId' | 'alertedAt'>): void {
  const { kind, requestId, alertedAt } = alert;
  dismissAlerts([alert]);
  // A reminder's second button is "Still on my way", and a refused request has no call to decline.
  if (kind === 'arrival_reminder' || kind === 'call_refused') return;
  queue?.add([{ isHelpRequest: kind === 'help', requestId, alertedAtMs: alertedAt.getTime() }]);
}

/** Sends the person's declines, and keeps the unsent ones and what they silenced across a restart. */
export function startDeclines(staffId: string): Unsubscribe {
  let unsentDeclines: Decline[] = [];
  function storeAnswers(): void {
    const startMs = getServerTime().getTime() - MAX_STORED_DISMISSAL_AGE_MS;
    const recentDismissals = Object.entries(alertStore.getState().dismissals).filter(
      ([, alertedAt]) => alertedAt.getTime() > startMs,
    );
    storedAnswers.write({
      staffId,
      dismissals: Object.fromEntries(recentDismissals),
      unsentDeclines,
    });
  }

  const ownQueue = new BatchQueue<Decline>({
    maxBatchSize: MAX_DECLINES_PER_REQUEST,
    intervalMs: 0,
    sendBatch: sendDeclines,
    onChange: (declines) => {
      unsentDeclines = declines;
      storeAnswers();
    },
  });
  queue = ownQueue;
  void storedAnswers.read().then((stored) => {
    if (queue !== ownQueue || stored?.staffId !== staffId) return;
    ownQueue.add(stored.unsentDeclines);
    restoreDismissals(stored.dismissals);
  });
  const stopWatching = alertStore.subscribe(({ dismissals }, previous) => {
    if (dismissals !== previous.dismissals) storeAnswers();
  });

  return () => {
    stopWatching();
    ownQueue.stop();
    queue = null;
  };
}
