import { File } from 'expo-file-system';

export function readRecordingAsBase64(uri: string): Promise<string> {
  return new File(uri).base64();
}

export function deleteRecording(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
