import { createHash } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { z } from 'zod';

import type { Language } from '../../domain/languages';
import {
  getModelRoute,
  isModelInstalled,
  MODEL_FILE_NAMES,
  PIVOT_LANGUAGE,
  type ModelName,
} from '../../functions/src/translation/modelFiles';

const REQUEST_TIMEOUT_MS = 300_000;
/** In order of preference. The Android build of a direction needs the least memory. */
const RELEASE_STATUSES = ['Release Android', 'Release', 'Release Desktop'];

const registrySchema = z.object({
  baseUrl: z.url(),
  models: z.record(
    z.string(),
    z.array(z.object({ releaseStatus: z.string().nullish(), files: z.unknown() })),
  ),
});
const fileSchema = z.object({ path: z.string(), uncompressedHash: z.string().optional() });
const commonFilesSchema = z.object({
  model: fileSchema.required(),
  lexicalShortlist: fileSchema,
});
const modelFilesSchema = z.union([
  commonFilesSchema.extend({ srcVocab: fileSchema, trgVocab: fileSchema }),
  commonFilesSchema.extend({ vocab: fileSchema }),
]);

type Registry = z.infer<typeof registrySchema>;
type RegistryFile = z.infer<typeof fileSchema>;
type ModelFiles = z.infer<typeof modelFilesSchema>;

type DownloadStatus = 'downloaded' | 'up to date' | 'not released';

interface DownloadOptions {
  registryUrl: string;
  modelsDirectory: string;
  languages: readonly Language[];
  onProgress: (modelName: ModelName, status: DownloadStatus) => void;
}

async function fetchResponse(url: string): Promise<Response> {
  const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`GET ${url} returned HTTP ${response.status}`);
  return response;
}

function computeSha256(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** The registry has a SHA-256 for the weights; gzip's CRC-32 covers a file that has none. */
async function downloadFile(baseUrl: string, file: RegistryFile): Promise<Buffer> {
  const response = await fetchResponse(`${baseUrl.replace(/\/$/, '')}/${file.path}`);
  const body = Buffer.from(await response.arrayBuffer());
  // fetch has already decompressed a body that was served with this header.
  const bytes = response.headers.get('content-encoding') === 'gzip' ? body : gunzipSync(body);
  const actualHash = computeSha256(bytes);
  if (file.uncompressedHash !== undefined && actualHash !== file.uncompressedHash) {
    throw new Error(
      `SHA-256 mismatch for ${file.path}: expected ${file.uncompressedHash}, received ${actualHash}`,
    );
  }
  return bytes;
}

function findReleasedFiles(registry: Registry, modelName: ModelName): ModelFiles | null {
  const entries = registry.models[modelName] ?? [];
  const [entry] = RELEASE_STATUSES.flatMap((status) =>
    entries.filter(({ releaseStatus }) => releaseStatus === status),
  );
  return entry ? modelFilesSchema.parse(entry.files) : null;
}

/** The weights come last because their presence marks a model as installed. */
function listDownloads(files: ModelFiles): [fileName: string, file: RegistryFile][] {
  const vocabularies: [string, RegistryFile][] =
    'vocab' in files
      ? [[MODEL_FILE_NAMES.sourceVocabulary, files.vocab]]
      : [
          [MODEL_FILE_NAMES.sourceVocabulary, files.srcVocab],
          [MODEL_FILE_NAMES.targetVocabulary, files.trgVocab],
        ];
  return [
    ...vocabularies,
    [MODEL_FILE_NAMES.shortlist, files.lexicalShortlist],
    [MODEL_FILE_NAMES.weights, files.model],
  ];
}

async function installModel(
  registry: Registry,
  modelsDirectory: string,
  modelName: ModelName,
): Promise<DownloadStatus> {
  const files = findReleasedFiles(registry, modelName);
  if (!files) return 'not released';

  const directory = path.join(modelsDirectory, modelName);
  if (isModelInstalled(modelsDirectory, modelName)) {
    const weights = await readFile(path.join(directory, MODEL_FILE_NAMES.weights));
    if (computeSha256(weights) === files.model.uncompressedHash) return 'up to date';
  }

  // Every file is verified before the installed model is touched.
  const downloads = await Promise.all(
    listDownloads(files).map(async ([fileName, file]) => ({
      fileName,
      bytes: await downloadFile(registry.baseUrl, file),
    })),
  );
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  for (const { fileName, bytes } of downloads) {
    await writeFile(path.join(directory, fileName), bytes);
  }
  return 'downloaded';
}

/** Installs the models to and from the pivot language for each of `languages`. */
export async function downloadModels(options: DownloadOptions): Promise<void> {
  const response = await fetchResponse(options.registryUrl);
  const registry = registrySchema.parse(await response.json());
  const modelNames = options.languages
    .filter((language) => language !== PIVOT_LANGUAGE)
    .flatMap((language) => [
      ...getModelRoute(language, PIVOT_LANGUAGE),
      ...getModelRoute(PIVOT_LANGUAGE, language),
    ]);
  for (const modelName of modelNames) {
    options.onProgress(modelName, await installModel(registry, options.modelsDirectory, modelName));
  }
}
