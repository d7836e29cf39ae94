/** A document in the typed JSON of Firestore's REST API, which loses nothing. */
export interface RawDocument {
  path: string;
  fields: Record<string, unknown>;
}

function getRootName(projectId: string): string {
  return `projects/${projectId}/databases/(default)/documents`;
}

async function postToEmulator(projectId: string, method: string, body: object): Promise<unknown> {
  const host = String(process.env.FIRESTORE_EMULATOR_HOST);
  const response = await fetch(`http://${host}/v1/${getRootName(projectId)}:${method}`, {
    method: 'POST',
    // The emulator's documented token for administrative access.
    headers: { authorization: 'Bearer owner' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} failed: ${await response.text()}`);
  return response.json();
}

/** Every document of an emulated project, in path order. */
export async function readRawDocuments(projectId: string): Promise<RawDocument[]> {
  const rows = (await postToEmulator(projectId, 'runQuery', {
    structuredQuery: { from: [{ allDescendants: true }] },
  })) as { document?: { name: string; fields: RawDocument['fields'] } }[];
  return rows
    .flatMap(({ document }) => document ?? [])
    .map(({ name, fields }) => ({ path: name.slice(getRootName(projectId).length + 1), fields }));
}

export async function writeRawDocuments(projectId: string, documents: RawDocument[]) {
  await postToEmulator(projectId, 'commit', {
    writes: documents.map(({ path, fields }) => ({
      update: { name: `${getRootName(projectId)}/${path}`, fields },
    })),
  });
}
