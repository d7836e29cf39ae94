// Only the installed app records, so the web has no recording to read or delete.

export function readRecordingAsBase64(uri: string): Promise<string> {
  return Promise.reject(new Error(`Recording ${uri} cannot be read on the web`));
}

export function deleteRecording(uri: string): void {
  throw new Error(`Recording ${uri} cannot be deleted on the web`);
}
