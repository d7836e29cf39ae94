import type { Firestore } from 'firebase-admin/firestore';

const REQUEST_TIMEOUT_MS = 30_000;

/** A deployed project and the addresses of its services. */
export interface Deployment {
  projectId: string;
  region: string;
  apiKey: string;
  webOrigin: string;
  functionsUrl: string;
  authUrl: string;
  firestoreAdminUrl: string;
  database: Firestore;
  /** The operator's OAuth token. */
  getAccessToken(): Promise<string>;
  getCurrentTime(): Date;
}

export interface Problem {
  finding: string;
  fix: string;
}

export function fetchWithTimeout(url: string, options?: RequestInit): Promise<Response> {
  return fetch(url, { ...options, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }).catch(
    (cause: unknown) => {
      // The query can hold the API key.
      throw new Error(`${url.replace(/\?.*/, '')} did not answer`, { cause });
    },
  );
}

export function postJson(url: string, body: unknown): Promise<Response> {
  return fetchWithTimeout(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}
