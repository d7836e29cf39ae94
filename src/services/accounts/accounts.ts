import { z } from 'zod';
import type { InviteLink } from '../../../domain/model/invite';
import type { OperationInput, OperationName } from '../../../domain/requests/endpoints';
import { sendRequest } from '../firebase/requests';
import { signInAsMember } from '../session/session';
import { createStoredValue } from '../storage/storedValue';

type Input<Name extends OperationName<'handleAccountRequest'>> = OperationInput<
  'handleAccountRequest',
  Name
>;

export type SignInDetails = Input<'signIn'>;

/** Covers a cold start and the password hashing. */
const REQUEST_OPTIONS = { timeoutMs: 25_000 };

const lastHospitalCode = createStoredValue('wardlight.lastHospitalCode.v1', z.string());

export async function readLastHospitalCode(): Promise<string> {
  return (await lastHospitalCode.read()) ?? '';
}

export async function signIn(details: SignInDetails): Promise<void> {
  const { customToken } = await sendRequest(
    'handleAccountRequest',
    'signIn',
    details,
    REQUEST_OPTIONS,
  );
  lastHospitalCode.write(details.hospitalCode);
  await signInAsMember(customToken);
}

export async function createHospital(input: Input<'createHospital'>) {
  const result = await sendRequest(
    'handleAccountRequest',
    'createHospital',
    input,
    REQUEST_OPTIONS,
  );
  lastHospitalCode.write(result.hospitalCode);
  return result;
}

export function getJoinOptions(hospitalCode: string) {
  return sendRequest('handleAccountRequest', 'getJoinOptions', { hospitalCode }, REQUEST_OPTIONS);
}

export async function requestToJoin(input: Input<'requestToJoin'>): Promise<void> {
  await sendRequest('handleAccountRequest', 'requestToJoin', input, REQUEST_OPTIONS);
  lastHospitalCode.write(input.hospitalCode);
}

export function getInvite(link: InviteLink) {
  return sendRequest('handleAccountRequest', 'getInvite', link, REQUEST_OPTIONS);
}

export async function claimInvite(input: Input<'claimInvite'>): Promise<void> {
  await sendRequest('handleAccountRequest', 'claimInvite', input, REQUEST_OPTIONS);
  lastHospitalCode.write(input.hospitalCode);
}

export function recoverAdmin(input: Input<'recoverAdmin'>) {
  return sendRequest('handleAccountRequest', 'recoverAdmin', input, REQUEST_OPTIONS);
}

export async function changePassword(input: Input<'changePassword'>): Promise<void> {
  await sendRequest('handleAccountRequest', 'changePassword', input, REQUEST_OPTIONS);
}
