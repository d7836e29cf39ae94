// A model of what a muted Android phone plays and shows. It follows AOSP's source, chiefly
// NotificationAttentionHelper, and has not been compared with a device.

export interface Channel {
  sound: string | null;
  isAlarmUsage: boolean;
  isEnabled: boolean;
  bypassDnd: boolean;
}

export interface Post {
  id: string;
  channelId: string;
  title?: string;
  body?: string;
  isAlarmCategory?: boolean;
  isLooping?: boolean;
  isOnlyAlertOnce?: boolean;
  /** A group member that leaves alerting to the summary. */
  isSilent?: boolean;
  lightsUpScreen?: boolean;
  fullScreenActivity?: string;
}

const RATE_LIMIT_MS = 1_000;
const COOLDOWN_MS = 10_000;
const SOUND_DURATION_MS = 2_000;

export class NotificationSystem {
  readonly channels = new Map<string, Channel>();
  readonly posts = new Map<string, Post>();
  isMuted = true;
  isScreenOn = false;
  isFullScreenAllowed = true;
  /** The activity that a full-screen intent launched. */
  fullScreenActivity: string | null = null;

  private isInPhoneCall = false;
  private lastAlertTime = -Infinity;
  /** The system has one player for all notifications. */
  private playback: { id: string; sound: string | null; endTime: number } | null = null;

  getAudibleSound(): string | null {
    return this.playback && Date.now() < this.playback.endTime ? this.playback.sound : null;
  }

  post(post: Post): void {
    const channel = this.channels.get(post.channelId);
    if (!channel?.isEnabled) return;
    const isUpdate = this.posts.has(post.id);
    this.posts.set(post.id, post);
    if (post.lightsUpScreen) this.isScreenOn = true;
    if (post.fullScreenActivity && this.isFullScreenAllowed && !isUpdate) {
      this.fullScreenActivity = post.fullScreenActivity;
    }

    if (this.shouldMute(post, isUpdate)) {
      if (post.isLooping) this.stopPlayback(post.id);
      return;
    }
    this.lastAlertTime = Date.now();
    if (this.isMuted && !(channel.isAlarmUsage && post.isAlarmCategory)) return;
    const endTime = post.isLooping ? Infinity : Date.now() + SOUND_DURATION_MS;
    this.playback = { id: post.id, sound: channel.sound, endTime };
  }

  cancel(id: string): void {
    this.posts.delete(id);
    this.stopPlayback(id);
  }

  cancelAll(): void {
    [...this.posts.keys()].forEach((id) => this.cancel(id));
  }

  /** Another app's sound takes the player, and the opened notification shade stops it. */
  interruptPlayback(): void {
    this.playback = null;
  }

  setInPhoneCall(isInPhoneCall: boolean): void {
    this.isInPhoneCall = isInPhoneCall;
    if (isInPhoneCall) this.interruptPlayback();
  }

  private stopPlayback(id: string): void {
    if (this.playback?.id === id) this.playback = null;
  }

  private shouldMute(post: Post, isUpdate: boolean): boolean {
    if (post.isSilent || (isUpdate && post.isOnlyAlertOnce) || this.isInPhoneCall) return true;
    // Android measures this on a clock that cannot be set back.
    const elapsedMs = Math.abs(Date.now() - this.lastAlertTime);
    // The notification cooldown of Android 15 and later exempts the alarm category.
    return elapsedMs < (post.isAlarmCategory ? RATE_LIMIT_MS : COOLDOWN_MS);
  }
}
