import type { EndpointName } from '../../domain/requests/endpoints';
import { postJson, type Deployment, type Problem } from './deployment';

const CODEBASES: Record<EndpointName, string> = {
  handleCallRequest: 'default',
  handleAccountRequest: 'default',
  handleAdminRequest: 'default',
  handleTranslationRequest: 'translation',
};

async function checkCallable(
  deployment: Deployment,
  name: string,
  codebase: string,
): Promise<Problem[]> {
  const { functionsUrl, projectId, region } = deployment;
  const response = await postJson(`${functionsUrl}/${name}`, { data: {} });
  // Only the function itself refuses an empty request with this code.
  if ((await response.text()).includes('"invalid_request"')) return [];

  const finding = `${name} answered HTTP ${response.status} to a request without credentials.`;
  switch (response.status) {
    case 401:
    case 403:
      // The Firebase CLI makes a callable public only when it creates it.
      return [
        {
          finding,
          fix: `Deploying again does not repair this. Run: gcloud run services add-iam-policy-binding ${name.toLowerCase()} --project ${projectId} --region ${region} --member allUsers --role roles/run.invoker`,
        },
      ];
    case 404:
      return [
        {
          finding,
          fix: `Check EXPO_PUBLIC_FUNCTIONS_REGION, then run: firebase deploy --project ${projectId} --only functions:${codebase}`,
        },
      ];
    default:
      return [
        {
          finding,
          fix: `Read its log: firebase functions:log --project ${projectId} --only ${name}`,
        },
      ];
  }
}

export async function checkCallables(deployment: Deployment): Promise<Problem[]> {
  const problems = await Promise.all(
    Object.entries(CODEBASES).map(([name, codebase]) => checkCallable(deployment, name, codebase)),
  );
  return problems.flat();
}
