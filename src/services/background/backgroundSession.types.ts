/** Keeps JavaScript, and with it the alert listener, running while the app is not visible. */
export type BackgroundSession = {
  /** Starts the session, or updates its text if it is running. */
  start(text: { title: string; body: string }): Promise<void>;
  stop(): Promise<void>;
  /** `null` on platforms that cannot tell. */
  isRunning: (() => Promise<boolean>) | null;
};
