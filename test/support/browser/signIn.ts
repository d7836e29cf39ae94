import { randomUUID } from 'node:crypto';
import type { BrowserContextOptions } from '@playwright/test';
import type { Auth } from 'firebase-admin/auth';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import type { Caller } from '../../../functions/src/core/operations';
import { getEmulatorEnvironment } from '../../../scripts/lib/emulatorSettings';
import { SITE_ORIGIN, SITE_SETTINGS } from './site';

const API_KEY = SITE_SETTINGS.EXPO_PUBLIC_FIREBASE_API_KEY;
const AUTH_EMULATOR_URL = `http://${getEmulatorEnvironment('browser').FIREBASE_AUTH_EMULATOR_HOST}`;

function buildClaims({ uid, hospitalId, bedsideHospitalId, isSharedPost, signInVersion }: Caller) {
  if (hospitalId === null) return bedsideHospitalId === null ? {} : { bedsideHospitalId };
  return isSharedPost
    ? { hospitalId, sharedPost: true }
    : { hospitalId, staffId: uid, signInVersion };
}

/** Signs `caller` in at the Auth emulator, with the claims that the sign-in operations give. */
export async function signInCaller(adminAuth: Auth, caller: Caller) {
  if (caller.uid === null) throw new Error('caller.uid must not be null');
  const customToken = await adminAuth.createCustomToken(caller.uid, buildClaims(caller));

  const app = initializeApp(
    { apiKey: API_KEY, projectId: SITE_SETTINGS.EXPO_PUBLIC_FIREBASE_PROJECT_ID },
    randomUUID(),
  );
  const auth = getAuth(app);
  connectAuthEmulator(auth, AUTH_EMULATOR_URL, { disableWarnings: true });
  const { user } = await signInWithCustomToken(auth, customToken);
  return { app, user };
}

/** What the Auth SDK leaves in a browser's local storage after `caller` has signed in. */
export async function createSignedInState(
  adminAuth: Auth,
  caller: Caller,
): Promise<BrowserContextOptions['storageState']> {
  const { app, user } = await signInCaller(adminAuth, caller);
  const identity = caller.hospitalId === null ? 'patient' : 'member';
  const entry = { name: `firebase:authUser:${API_KEY}:${identity}`, value: JSON.stringify(user) };
  await deleteApp(app);
  return { cookies: [], origins: [{ origin: SITE_ORIGIN, localStorage: [entry] }] };
}
