import { accountSchemas, type AccountResults } from '../../../domain/requests/accounts';
import { defineOperations } from '../core/operations';
import { changePassword, signIn } from './authentication';
import { createHospital } from './createHospital';
import { claimInvite, getInvite } from './inviteClaims';
import { getJoinOptions, requestToJoin } from './joinRequests';
import { recoverAdmin } from './recovery';

export const accountOperations = defineOperations<typeof accountSchemas, AccountResults>(
  accountSchemas,
  {
    signIn,
    createHospital,
    getJoinOptions,
    requestToJoin,
    getInvite,
    claimInvite,
    recoverAdmin,
    changePassword,
  },
);
