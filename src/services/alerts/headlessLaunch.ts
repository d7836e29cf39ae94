/** Only Android launches the app without a screen to deliver a notification button. */
export function registerHeadlessLaunch(): void {}
