import superjson from 'superjson';
import * as v from 'valibot';
import { hasErrorCode, RequestError } from '../../../domain/errors';
import type { InviteLink } from '../../../domain/model/invite';
import type { OperationInput, OperationName } from '../../../domain/requests/endpoints';
import { clearRecentLanguageChoice, getRecentLanguageChoice } from '../../i18n/deviceLanguage';
import { deviceStore } from '../device/deviceRegistration';
import { ACCOUNT_TIMEOUT_MS } from '../firebase/operations';
import { sendRequest } from '../firebase/requests';
import { signInAsMember } from '../session/session';
import { getStaffSession } from '../session/sessionStore';
import { createStoredValue } from '../storage/storedValue';

type AccountOperation = OperationName<'handleAccountRequest'>;
type Input<Name extends AccountOperation> = OperationInput<'handleAccountRequest', Name>;

export type SignInDetails = Omit<Input<'signIn'>, 'lang'>;

const lastHospitalCode = createStoredValue('wardlight.lastHospitalCode.v1', v.string(), superjson);

function sendAccountRequest<Name extends AccountOperation>(operation: Name, input: Input<Name>) {
  return sendRequest('handleAccountRequest', operation, input, { timeoutMs: ACCOUNT_TIMEOUT_MS });
}

export async function readLastHospitalCode(): Promise<string> {
  return (await lastHospitalCode.read()) ?? '';
}

/** An older choice of language is not sent, because it may be that of a colleague on this device. */
export async function signIn(details: SignInDetails): Promise<void> {
  const lang = getRecentLanguageChoice();
  const { customToken } = await sendAccountRequest('signIn', { ...details, ...(lang && { lang }) });
  clearRecentLanguageChoice();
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

export async function claimSlip(input: Input<'claimSlip'>): Promise<void> {
  await sendAccountRequest('claimSlip', input);
  lastHospitalCode.write(input.hospitalCode);
}

export const getJoinOptions = (hospitalCode: string) =>
  sendAccountRequest('getJoinOptions', { hospitalCode });
export const getInvite = (link: InviteLink) => sendAccountRequest('getInvite', link);
export const recoverAdmin = (input: Input<'recoverAdmin'>) =>
  sendAccountRequest('recoverAdmin', input);
export const getRegistrationPolicy = () => sendAccountRequest('getRegistrationPolicy', {});

export async function replaceTemporaryPassword(
  details: SignInDetails,
  newPassword: string,
): Promise<void> {
  try {
    await sendAccountRequest('replaceTemporaryPassword', { ...details, newPassword });
  } catch (error) {
    // After a lost response, `newPassword` is already the stored one.
    if (!hasErrorCode(error, 'wrong_details')) throw error;
  }
  await signIn({ ...details, password: newPassword });
}

/** The server keeps only the caller's sign-in. It is renewed first, so that no copy of it is kept. */
export async function changePassword(
  input: Omit<Input<'changePassword'>, 'deviceToken'>,
): Promise<void> {
  const { hospital, staff } = getStaffSession();
  try {
    await signIn({
      hospitalCode: hospital.code,
      login: staff.login,
      password: input.currentPassword,
    });
  } catch (error) {
    if (!hasErrorCode(error, 'wrong_details')) throw error;
    throw new RequestError('wrong_password', 'currentPassword does not match');
  }
  await sendAccountRequest('changePassword', {
    ...input,
    deviceToken: deviceStore.getState().token,
  });
}
