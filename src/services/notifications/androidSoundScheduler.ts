import notifyKit, {
  AndroidCategory,
  AndroidGroupAlertBehavior,
  type Notification,
} from 'react-native-notify-kit';
import { enqueueNotificationTask } from '../alerts/notificationQueue';

// Android plays one notification sound at a time and does not report when it stops. It mutes an
// app's second audible post within 1 s, which also ends that notification's loop. Any app's later
// notification, a phone call and the notification shade end the loop too, and only a post restarts it.

const MIN_POST_INTERVAL_MS = 1_500;
/** The length of the longest call sound, which a renewal restarts. */
const RENEWAL_INTERVAL_MS = 4_000;

/** The next post that makes a sound. A newer one replaces it. */
let nextPost: Notification | null = null;
let lastPostTime = 0;
let timer: ReturnType<typeof setTimeout> | undefined;

function isLoopActive(): boolean {
  return nextPost?.android?.loopSound === true;
}

/** Date.now() moves backwards when the phone's clock is corrected. */
function getRemainingWaitMs(): number {
  return MIN_POST_INTERVAL_MS - Math.abs(Date.now() - lastPostTime);
}

function scheduleNextPost(delayMs: number): void {
  clearTimeout(timer);
  timer = setTimeout(() => void enqueueNotificationTask(sendNextPost), delayMs);
}

async function sendNextPost(): Promise<void> {
  const post = nextPost;
  if (!post) return;
  if (getRemainingWaitMs() > 0) return scheduleNextPost(getRemainingWaitMs());

  // A renewal leaves a screen that the user has turned off dark.
  nextPost = isLoopActive()
    ? { ...post, android: { ...post.android, lightUpScreen: false } }
    : null;
  if (nextPost) scheduleNextPost(RENEWAL_INTERVAL_MS);
  await notifyKit.displayNotification(post);
  lastPostTime = Date.now();
}

/** A group member that leaves alerting to the group's summary makes no sound and ends no loop. */
async function postSilently(notification: Notification): Promise<void> {
  await notifyKit.displayNotification({
    ...notification,
    android: {
      ...notification.android,
      groupId: notification.id,
      groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
    },
  });
}

/** Keeps `notification` sounding until `stopLoop`, in place of any other sound. */
export function postLoop(notification: Notification): Promise<void> {
  nextPost = { ...notification, android: { ...notification.android, loopSound: true } };
  return sendNextPost();
}

export function stopLoop(): void {
  if (isLoopActive()) nextPost = null;
}

export function cancelNextPost(): void {
  nextPost = null;
}

/** Shows `notification` at once. It is silent during a loop, and its sound waits out the interval. */
export async function postOnce(notification: Notification): Promise<void> {
  if (isLoopActive()) return postSilently(notification);
  if (nextPost || getRemainingWaitMs() > 0) await postSilently(notification);
  // A message's sound does not replace a waiting alarm.
  if (nextPost?.android?.category !== AndroidCategory.ALARM) nextPost = notification;
  await sendNextPost();
}
