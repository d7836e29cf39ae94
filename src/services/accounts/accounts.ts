import superjson from 'superjson';
import * as v from 'valibot';
import type { InviteLink } from '../../../domain/model/invite';
import type { OperationInput, OperationName } from '../../../domain/requests/endpoints';
import { ACCOUNT_TIMEOUT_MS } from '../firebase/operations';
import { sendRequest } from '../firebase/requests';
import { signInAsMember } from '../session/session';
import { createStoredValue } from '../storage/storedValue';

type AccountOperation = OperationName<'handleAccountRequest'>;
type Input<Name extends AccountOperation> = OperationInput<'handleAccountRequest', Name>;

export type SignInDetails = Input<'signIn'>;

const lastHospitalCode = createStoredValue('wardlight.lastHospitalCode.v1', v.string(), superjson);

function sendAccountRequest<Name extends AccountOperation>(operation: Name, input: Input<Name>) {
  return sendRequest('handleAccountRequest', operation, input, { timeoutMs: ACCOUNT_TIMEOUT_MS });
}

export async function readLastHospitalCode(): Promise<string> {
  return (await lastHospitalCode.read()) ?? '';
}

export async function signIn(details: SignInDetails): Promise<void> {
  const { customToken } = await sendAccountRequest('signIn', details);
  lastHospitalCode.write(details.hospitalCode);
  await signInAsMember(customToken);
}

export async function createHospital(input: Input<'createHospital'>) {
  const result = await sendAccountRequest('createHospital', input);
  lastHospitalCode.write(result.hospitalCode);
  return result;
}

export async function requestToJoin(input: Input<'requestToJoin'>): Promise<void> {
  await sendAccountRequest('requestToJoin', input);
  lastHospitalCode.write(input.hospitalCode);
}

export async function claimInvite(input: Input<'claimInvite'>): Promise<void> {
  await sendAccountRequest('claimInvite', input);
  lastHospitalCode.write(input.hospitalCode);
}

export const getJoinOptions = (hospitalCode: string) =>
  sendAccountRequest('getJoinOptions', { hospitalCode });
export const getInvite = (link: InviteLink) => sendAccountRequest('getInvite', link);
export const recoverAdmin = (input: Input<'recoverAdmin'>) =>
  sendAccountRequest('recoverAdmin', input);
export const changePassword = (input: Input<'changePassword'>) =>
  sendAccountRequest('changePassword', input);
