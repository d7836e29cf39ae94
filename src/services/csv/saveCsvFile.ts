import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet. The next export overwrites the cached file of the same name. */
export async function saveCsvFile(fileName: string, text: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, {
    dialogTitle: fileName,
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
}
