import { accountSchemas, type AccountResults } from '../../../domain/requests/accounts';
import { defineOperations } from '../core/operations';
import { signIn } from './authentication';
import { createHospital } from './createHospital';
import { claimInvite, getInvite } from './inviteClaims';
import { getJoinOptions, requestToJoin } from './joinRequests';
import { changePassword, replaceTemporaryPassword } from './passwords';
import { recoverAdmin } from './recovery';
import { getRegistrationPolicy } from './registration';
import { claimSlip } from './slipClaims';

export const accountOperations = defineOperations<typeof accountSchemas, AccountResults>(
  accountSchemas,
  {
    signIn,
    replaceTemporaryPassword,
    getRegistrationPolicy,
    createHospital,
    getJoinOptions,
    requestToJoin,
    getInvite,
    claimInvite,
    claimSlip,
    recoverAdmin,
    changePassword,
  },
);
