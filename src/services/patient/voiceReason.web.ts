/** Patients record only in the installed app, so a draft in a browser has no recording. */
export function uploadVoiceReason(): void {}
