/** Browsers read the object URL after the click has returned. */
const URL_LIFETIME_MS = 60_000;

/** Starts a download. On the web, expo-sharing can share only URLs. */
export async function saveCsvFile(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}
