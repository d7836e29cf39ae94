import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { RequestError, type ErrorCode } from '../../../domain/errors';
import { MAX_FAILED_ATTEMPTS } from '../../../domain/limits';
import { addLogEntry } from './activityLog';
import { getCollection, type HospitalCollections } from './collections';
import type { ServerDependencies } from './dependencies';
import { deriveId } from './derivedIds';
import {
  addFailure,
  getUnknownLoginLockouts,
  isLocked,
  lockoutSchema,
  UNLOCKED_FIELDS,
} from './lockouts';
import { runOptimisticTransaction } from './optimisticTransaction';

const scryptParametersSchema = v.object({
  cost: v.number(),
  blockSize: v.number(),
  parallelization: v.number(),
});
type ScryptParameters = v.InferOutput<typeof scryptParametersSchema>;

/** 16 MiB per hash. Each credential stores its parameters, so they can be raised later. */
const SCRYPT_PARAMETERS: ScryptParameters = { cost: 2 ** 14, blockSize: 8, parallelization: 5 };
const SALT_BYTE_COUNT = 16;
const HASH_BYTE_COUNT = 32;

const credentialSchema = v.object({
  salt: v.string(),
  hash: v.string(),
  parameters: scryptParametersSchema,
  /** A password that an administrator chose. It serves only to choose another. */
  isTemporary: v.optional(v.boolean(), false),
  ...lockoutSchema.entries,
});
export type Credential = v.InferOutput<typeof credentialSchema>;

export function getCredentialCollection(collections: HospitalCollections) {
  return getCollection(collections.hospital, 'credentials', credentialSchema);
}

/** `ownerId` is a staff id, or the hospital id for the recovery code. */
export function getCredentialReference(
  collections: HospitalCollections,
  kind: 'password' | 'pin' | 'recovery',
  ownerId: string,
): DocumentReference<Credential> {
  return getCredentialCollection(collections).doc(`${kind}_${ownerId}`);
}

export function getCredentialOwnerId({ id }: DocumentReference<Credential>): string {
  return id.slice(id.indexOf('_') + 1);
}

const scryptAsync = promisify<string, string, number, ScryptParameters, Buffer>(scrypt);

function deriveHash(secret: string, salt: string, parameters: ScryptParameters): Promise<Buffer> {
  return scryptAsync(secret.normalize('NFKC'), salt, HASH_BYTE_COUNT, parameters);
}

export async function createCredential(
  secret: string,
  { isTemporary = false } = {},
): Promise<Credential> {
  const salt = randomBytes(SALT_BYTE_COUNT).toString('base64');
  const hash = await deriveHash(secret, salt, SCRYPT_PARAMETERS);
  return {
    salt,
    hash: hash.toString('base64'),
    parameters: SCRYPT_PARAMETERS,
    isTemporary,
    ...UNLOCKED_FIELDS,
  };
}

/** Compares without a lockout. A secret that a person chose needs `verifyCredential`. */
export async function matchesCredential(
  credential: Credential | undefined,
  secret: string,
): Promise<boolean> {
  if (credential === undefined) {
    // Hashing anyway keeps the response time from revealing which logins exist.
    await createCredential(secret);
    return false;
  }
  const hash = await deriveHash(secret, credential.salt, credential.parameters);
  return timingSafeEqual(hash, Buffer.from(credential.hash, 'base64'));
}

/**
 * Counts the attempt as failed before it is checked, so that concurrent guesses share the limit.
 * A missing credential locks like a stored one, so that a lockout does not reveal which logins exist.
 */
function recordAttempt(
  { database, getCurrentTime }: ServerDependencies,
  reference: DocumentReference<Credential>,
): Promise<'locked' | { credential: Credential | undefined; startsLockout: boolean }> {
  const unknownLoginReference = getUnknownLoginLockouts(database).doc(deriveId(reference.path));
  return runOptimisticTransaction(database, async (transaction) => {
    const [credential, unknownLoginLockout] = await Promise.all([
      transaction.get(reference),
      transaction.get(unknownLoginReference),
    ]);
    const previousLockout = credential ?? unknownLoginLockout ?? UNLOCKED_FIELDS;
    const now = getCurrentTime();
    if (isLocked(previousLockout, now)) return 'locked';

    const lockout = addFailure(previousLockout, now);
    if (credential === undefined) transaction.set(unknownLoginReference, lockout);
    else transaction.update(reference, lockout);
    return { credential, startsLockout: isLocked(lockout, now) };
  });
}

interface Attempt {
  kind: 'password' | 'pin';
  staffId: string;
  secret: string;
}

type HospitalDependencies = ServerDependencies & { collections: HospitalCollections };

function logLockout(
  { database, collections, getCurrentTime }: HospitalDependencies,
  { kind, staffId }: Attempt,
): Promise<void> {
  return runOptimisticTransaction(database, async (transaction) => {
    const staff = await transaction.getRequired(collections.staff.doc(staffId));
    addLogEntry(transaction, collections, {
      action: `${kind}_locked`,
      actor: null,
      targetId: staffId,
      targetLabel: staff.displayName,
      at: getCurrentTime(),
    });
  });
}

/**
 * Rejects with `errorCodes.invalid` for a wrong secret, and with `errorCodes.locked` from the
 * attempt that starts a lockout until it ends.
 */
export async function verifyCredential(
  dependencies: HospitalDependencies,
  attempt: Attempt,
  errorCodes: { locked: ErrorCode; invalid: ErrorCode },
): Promise<Credential> {
  const reference = getCredentialReference(dependencies.collections, attempt.kind, attempt.staffId);
  const result = await recordAttempt(dependencies, reference);
  if (result === 'locked') throw new RequestError(errorCodes.locked, 'The credential is locked');
  const { credential, startsLockout } = result;
  if ((await matchesCredential(credential, attempt.secret)) && credential !== undefined) {
    await reference.update(UNLOCKED_FIELDS);
    return credential;
  }
  if (!startsLockout) throw new RequestError(errorCodes.invalid, 'The secret does not match');
  if (credential !== undefined) await logLockout(dependencies, attempt);
  throw new RequestError(errorCodes.locked, `The secret failed ${MAX_FAILED_ATTEMPTS} times`);
}
