import { z } from 'zod';

import { MODEL_FILE_NAMES, type ModelName } from '../../functions/src/translation/modelFiles';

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
const modelFilesSchema = z.union([
  z.object({ model: fileSchema.required(), srcVocab: fileSchema, trgVocab: fileSchema }),
  z.object({ model: fileSchema.required(), vocab: fileSchema }),
]);

type Registry = z.infer<typeof registrySchema>;

export interface RemoteFile {
  fileName: string;
  url: string;
  /** Of the uncompressed file. The registry has one for the weights only. */
  sha256?: string;
}

export async function fetchResponse(url: string): Promise<Response> {
  const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`GET ${url} returned HTTP ${response.status}`);
  return response;
}

export async function fetchRegistry(registryUrl: string): Promise<Registry> {
  return registrySchema.parse(await (await fetchResponse(registryUrl)).json());
}

/** Empty without a release. The weights come last because they mark a model as installed. */
export function listReleasedFiles(registry: Registry, modelName: ModelName): RemoteFile[] {
  const entries = registry.models[modelName] ?? [];
  const [entry] = RELEASE_STATUSES.flatMap((status) =>
    entries.filter(({ releaseStatus }) => releaseStatus === status),
  );
  if (entry === undefined) return [];

  const files = modelFilesSchema.parse(entry.files);
  const describeFile = (fileName: string, file: z.infer<typeof fileSchema>): RemoteFile => ({
    fileName,
    url: `${registry.baseUrl.replace(/\/$/, '')}/${file.path}`,
    sha256: file.uncompressedHash,
  });
  const vocabularies =
    'vocab' in files
      ? [describeFile(MODEL_FILE_NAMES.sourceVocabulary, files.vocab)]
      : [
          describeFile(MODEL_FILE_NAMES.sourceVocabulary, files.srcVocab),
          describeFile(MODEL_FILE_NAMES.targetVocabulary, files.trgVocab),
        ];
  return [...vocabularies, describeFile(MODEL_FILE_NAMES.weights, files.model)];
}
