import { staffAdminSchemas, type StaffAdminResults } from '../../../domain/requests/accounts';
import type { StaffContext } from '../core/authorization';
import { defineOperations } from '../core/operations';
import { importStaff } from './importStaff';
import { createInvite, revokeInvite } from './invites';
import { createRole, deleteRole, updateRole } from './roles';
import { issueSlips } from './slips';
import { createStaff, updateStaff } from './staffAccounts';
import {
  getLockedStaff,
  replaceRecoveryCode,
  resetPassword,
  unlockStaff,
} from './staffCredentials';
import {
  approveJoinRequest,
  deactivateStaff,
  reactivateStaff,
  rejectJoinRequest,
} from './staffStatus';

export const staffAdminOperations = defineOperations<
  typeof staffAdminSchemas,
  StaffAdminResults,
  StaffContext
>(staffAdminSchemas, {
  createStaff,
  updateStaff,
  importStaff,
  issueSlips,
  approveJoinRequest,
  rejectJoinRequest,
  deactivateStaff,
  reactivateStaff,
  resetPassword,
  unlockStaff,
  getLockedStaff,
  replaceRecoveryCode,
  createInvite,
  revokeInvite,
  createRole,
  updateRole,
  deleteRole,
});
