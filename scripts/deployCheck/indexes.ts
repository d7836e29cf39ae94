// Compares firestore.indexes.json with the Firestore Admin API's `indexes.list` and `fields.get`.
import { z } from 'zod';
import declared from '../../firestore.indexes.json';
import { fetchWithTimeout, type Deployment, type Problem } from './deployment';

const indexSchema = z.object({
  name: z.string().default(''),
  queryScope: z.string(),
  state: z.string(),
  fields: z.array(
    z.object({
      fieldPath: z.string(),
      order: z.string().optional(),
      arrayConfig: z.string().optional(),
    }),
  ),
});
const indexListSchema = z.object({ indexes: z.array(indexSchema).default([]) });
const fieldSchema = z.object({ indexConfig: indexListSchema.default({ indexes: [] }) });

type DeployedIndex = z.infer<typeof indexSchema>;
type Index = Pick<DeployedIndex, 'queryScope' | 'fields'>;

/** Firestore appends `__name__` to every composite index. */
function describeIndex({ queryScope, fields }: Index): string {
  const columns = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${queryScope} (${columns.join(', ')})`;
}

async function fetchAdminResource(deployment: Deployment, resourcePath: string): Promise<unknown> {
  const { firestoreAdminUrl, projectId } = deployment;
  const url = `${firestoreAdminUrl}/projects/${projectId}/databases/(default)/collectionGroups/${resourcePath}`;
  const response = await fetchWithTimeout(url, {
    headers: {
      Authorization: `Bearer ${await deployment.getAccessToken()}`,
      'X-Goog-User-Project': projectId,
    },
  });
  if (!response.ok) throw new Error(`GET ${url} returned HTTP ${response.status}`);
  return response.json();
}

function findProblems(
  { projectId }: Deployment,
  collectionGroup: string,
  index: Index,
  deployedIndexes: DeployedIndex[],
): Problem[] {
  const description = describeIndex(index);
  const state = deployedIndexes.find((deployed) => describeIndex(deployed) === description)?.state;
  if (state === 'READY') return [];
  return [
    {
      finding: `The index on ${collectionGroup} ${description} is ${state ?? 'missing'}.`,
      fix:
        state === 'CREATING'
          ? 'Wait until it is built.'
          : `Delete it in the console if it is listed, then run: firebase deploy --project ${projectId} --only firestore`,
    },
  ];
}

export async function checkIndexes(deployment: Deployment): Promise<Problem[]> {
  const { indexes } = indexListSchema.parse(await fetchAdminResource(deployment, '-/indexes'));
  const problems = declared.indexes.flatMap(({ collectionGroup, ...index }) => {
    const deployedIndexes = indexes.filter(({ name }) =>
      name.includes(`/collectionGroups/${collectionGroup}/`),
    );
    return findProblems(deployment, collectionGroup, index, deployedIndexes);
  });
  for (const { collectionGroup, fieldPath, indexes: fieldIndexes } of declared.fieldOverrides) {
    for (const { queryScope, ...column } of fieldIndexes) {
      const field = fieldSchema.parse(
        await fetchAdminResource(deployment, `${collectionGroup}/fields/${fieldPath}`),
      );
      const index = { queryScope, fields: [{ fieldPath, ...column }] };
      problems.push(...findProblems(deployment, collectionGroup, index, field.indexConfig.indexes));
    }
  }
  return problems;
}
