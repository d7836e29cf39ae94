import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import { listFiles } from './files';
import { runCommand } from './runCommand';

const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|js|json|svg|ttf)$/;

/** Exports the production entry, with a `.br` copy of each file for hosts that serve them. */
export async function exportWeb(
  outputDirectory: string,
  settings: Record<string, string> = {},
): Promise<void> {
  await runCommand('expo', ['export', '--platform', 'web', '--output-dir', outputDirectory], {
    env: { ...settings, NODE_ENV: 'production' },
  });
  const filePaths = await listFiles(outputDirectory);
  await Promise.all(
    filePaths
      .filter((filePath) => COMPRESSIBLE_FILE_PATTERN.test(filePath))
      .map(async (filePath) => {
        await writeFile(
          `${filePath}.br`,
          await promisify(brotliCompress)(await readFile(filePath)),
        );
      }),
  );
}
