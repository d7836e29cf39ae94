import { setStringAsync } from 'expo-clipboard';

export async function copyText(text: string): Promise<void> {
  // A browser reports a refused clipboard permission as false, not as a rejection.
  if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false');
}
