import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { once } from 'es-toolkit';
import { z } from 'zod';

import type { Language } from '../../domain/languages';
import { listModelNames, type ModelName } from '../../functions/src/translation/modelFiles';
import { fetchRegistry, fetchResponse, listReleasedFiles, type RemoteFile } from './modelRegistry';

/** Each model's files as first downloaded. A direction without a release has none. */
const lockSchema = z.record(
  z.string(),
  z.array(z.object({ fileName: z.string(), url: z.url(), sha256: z.string() })),
);
type Lock = z.infer<typeof lockSchema>;

type DownloadStatus = 'downloaded' | 'up to date' | 'not released';

interface DownloadOptions {
  registryUrl: string;
  modelsDirectory: string;
  lockPath: string;
  /** Takes the registry's current release in place of the locked one. */
  shouldUpdate: boolean;
  languages: readonly Language[];
  onProgress: (modelName: ModelName, status: DownloadStatus) => void;
}

function readLock(lockPath: string): Lock {
  return existsSync(lockPath) ? lockSchema.parse(JSON.parse(readFileSync(lockPath, 'utf8'))) : {};
}

function computeSha256(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** gzip's CRC-32 covers the first download of a file for which the registry has no hash. */
async function downloadFile({ url, sha256 }: RemoteFile): Promise<Buffer> {
  const response = await fetchResponse(url);
  const body = Buffer.from(await response.arrayBuffer());
  // fetch has already decompressed a body that was served with this header.
  const bytes = response.headers.get('content-encoding') === 'gzip' ? body : gunzipSync(body);
  const actualHash = computeSha256(bytes);
  if (sha256 !== undefined && actualHash !== sha256) {
    throw new Error(`SHA-256 mismatch for ${url}: expected ${sha256}, received ${actualHash}`);
  }
  return bytes;
}

function readMatchingFile(directory: string, { fileName, sha256 }: RemoteFile): Buffer | null {
  const filePath = path.join(directory, fileName);
  const bytes = existsSync(filePath) ? readFileSync(filePath) : null;
  return bytes !== null && computeSha256(bytes) === sha256 ? bytes : null;
}

/** Returns the files with their hashes. All are verified before the installed model is touched. */
async function installModel(directory: string, files: RemoteFile[]): Promise<Lock[string]> {
  const contents = await Promise.all(
    files.map(async (file) => ({
      file,
      bytes: readMatchingFile(directory, file) ?? (await downloadFile(file)),
    })),
  );
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  for (const { file, bytes } of contents)
    await writeFile(path.join(directory, file.fileName), bytes);
  return contents.map(({ file, bytes }) => ({ ...file, sha256: computeSha256(bytes) }));
}

/** Installs each language's models. Those that match the lock file need no request at all. */
export async function downloadModels(options: DownloadOptions): Promise<void> {
  const lock = readLock(options.lockPath);
  const loadRegistry = once(() => fetchRegistry(options.registryUrl));
  for (const modelName of listModelNames(options.languages)) {
    const directory = path.join(options.modelsDirectory, modelName);
    const lockedFiles = options.shouldUpdate ? undefined : lock[modelName];
    if (lockedFiles?.every((file) => readMatchingFile(directory, file) !== null)) {
      options.onProgress(modelName, lockedFiles.length > 0 ? 'up to date' : 'not released');
      continue;
    }
    const files = lockedFiles ?? listReleasedFiles(await loadRegistry(), modelName);
    lock[modelName] = files.length > 0 ? await installModel(directory, files) : [];
    await writeFile(options.lockPath, `${JSON.stringify(lock, null, 2)}\n`);
    options.onProgress(modelName, files.length > 0 ? 'downloaded' : 'not released');
  }
}
