import { z } from 'zod';
import { postJson, type Deployment, type Problem } from './deployment';

/** A code can belong to a room that is switched off, so several are tried. */
const MAX_ROOM_CODE_COUNT = 10;

const tokenResponseSchema = z.object({
  result: z.object({ result: z.object({ customToken: z.string() }) }),
});
const signInResponseSchema = z.object({ idToken: z.string() });
const errorResponseSchema = z.object({ error: z.object({ message: z.string() }) });

/** Signs in and deletes the new account again. Returns Auth's refusal, or null. */
async function trySignIn(
  { authUrl, apiKey }: Deployment,
  method: 'signUp' | 'signInWithCustomToken',
  body: object,
): Promise<string | null> {
  const response = await postJson(`${authUrl}/accounts:${method}?key=${apiKey}`, {
    ...body,
    returnSecureToken: true,
  });
  if (!response.ok) return errorResponseSchema.parse(await response.json()).error.message;
  await postJson(
    `${authUrl}/accounts:delete?key=${apiKey}`,
    signInResponseSchema.parse(await response.json()),
  );
  return null;
}

export async function checkAnonymousSignIn(deployment: Deployment): Promise<Problem[]> {
  const refusal = await trySignIn(deployment, 'signUp', {});
  if (refusal === null) return [];
  return [
    {
      finding: `Auth refused an anonymous sign-in: ${refusal}`,
      fix: 'Enable the Anonymous provider in Authentication, and check EXPO_PUBLIC_FIREBASE_API_KEY.',
    },
  ];
}

/** A patient's token is signed like a member's, and needs no password. Null without a usable room. */
async function requestPatientToken({
  database,
  functionsUrl,
}: Deployment): Promise<Response | null> {
  const roomCodes = await database.collection('roomCodes').limit(MAX_ROOM_CODE_COUNT).get();
  for (const { id: roomCode } of roomCodes.docs) {
    const response = await postJson(`${functionsUrl}/handleCallRequest`, {
      data: { operation: 'createPatientToken', input: { roomCode } },
    });
    // The function refuses a room that cannot call with 400.
    if (response.status !== 400) return response;
  }
  return null;
}

export async function checkCustomTokens(deployment: Deployment): Promise<Problem[]> {
  const response = await requestPatientToken(deployment);
  if (response === null) {
    return [
      {
        finding: 'The project has no active room to request a token for.',
        fix: 'Create a hospital and a room. If that ends with a server error, repeat the IAM steps of docs/deployment.md.',
      },
    ];
  }
  if (!response.ok) {
    return [
      {
        finding: `handleCallRequest answered HTTP ${response.status} to a request for a token.`,
        fix: 'Enable iamcredentials.googleapis.com, and grant roles/iam.serviceAccountTokenCreator as docs/deployment.md shows.',
      },
    ];
  }
  const token = tokenResponseSchema.parse(await response.json()).result.result.customToken;
  const refusal = await trySignIn(deployment, 'signInWithCustomToken', { token });
  if (refusal === null) return [];
  return [
    {
      finding: `Auth refused the function's token: ${refusal}`,
      fix: `Set EXPO_PUBLIC_FIREBASE_API_KEY to the key of project ${deployment.projectId}, and deploy the site again.`,
    },
  ];
}
