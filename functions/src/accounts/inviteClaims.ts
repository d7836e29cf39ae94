import type { z } from 'zod';
import { RequestError } from '../../../domain/errors';
import { getInviteStatus, type Invite, type InviteLink } from '../../../domain/model/invite';
import type { accountSchemas, InviteSummary } from '../../../domain/requests/accounts';
import { addLogEntry, listChanges } from '../core/activityLog';
import { readQuery, readRequiredDocument } from '../core/collections';
import { createCredential } from '../core/credentials';
import { deriveId } from '../core/derivedIds';
import type { RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { enforceRateLimit, RATE_LIMITS } from '../core/rateLimit';
import { describeAssignment, readAssignment, readDepartments } from '../staff/assignments';
import { getInviteCollection } from '../staff/invites';
import { findHospitalByCode, getAddressKey } from './hospitalLookup';
import { addStaff, buildStaff, requireAvailableLogin } from './initialDocuments';
import { readSlipAssignment, rejectUnknownToken } from './slipClaims';

async function findInvite(context: RequestContext, { hospitalCode, token }: InviteLink) {
  const collections = await findHospitalByCode(context, hospitalCode, 'invite_invalid');
  const [invite] = await readQuery(getInviteCollection(collections).where('token', '==', token));
  return { collections, invite };
}

function requireOpenInvite(invite: Invite | undefined, now: Date): Invite {
  if (invite === undefined) throw new RequestError('invite_invalid', 'The invite was revoked');
  const status = getInviteStatus(invite, now);
  if (status === 'open') return invite;
  throw new RequestError(`invite_${status}`, `Invite ${invite.id} has status ${status}`);
}

export async function getInvite(context: RequestContext, link: InviteLink): Promise<InviteSummary> {
  await enforceRateLimit(context, RATE_LIMITS.accountLookup, context.caller.ipAddress);
  const { collections, invite } = await findInvite(context, link);
  const { roleId, departmentIds, account } = invite
    ? { ...requireOpenInvite(invite, context.getCurrentTime()), account: null }
    : await readSlipAssignment(context, collections, link.token);
  const [hospital, { name, builtIn }, departments] = await Promise.all([
    readRequiredDocument(collections.hospital),
    readRequiredDocument(collections.roles.doc(roleId)),
    readDepartments(collections, departmentIds),
  ]);
  return {
    hospitalName: hospital.name,
    role: { name, builtIn },
    departmentNames: departments.map((department) => department.name),
    ...(account && { account }),
  };
}

export async function claimInvite(
  context: RequestContext,
  input: z.output<typeof accountSchemas.claimInvite>,
): Promise<void> {
  const { login, password, displayName, lang } = input;
  const { collections, invite } = await findInvite(context, input);
  if (invite === undefined) return rejectUnknownToken(context);
  const { hospitalId } = invite;
  await enforceRateLimit(context, RATE_LIMITS.registration, getAddressKey(context, hospitalId));
  const reference = getInviteCollection(collections).doc(invite.id);
  const assignment = await readAssignment(collections, { ...invite, roleIds: [invite.roleId] });
  const credential = await createCredential(password);
  const logEntryId = deriveId('claim', input.idempotencyKey, login);

  await runOptimisticTransaction(context.database, async (transaction) => {
    const currentInvite = await transaction.get(reference);
    const isRetry = (await transaction.get(collections.logEntries.doc(logEntryId))) !== undefined;
    if (isRetry) return;
    const now = context.getCurrentTime();
    // In this order, so that an expired or used invite does not reveal which logins exist.
    const { usesLeft } = requireOpenInvite(currentInvite, now);
    await requireAvailableLogin(transaction, collections, login);
    const staff = buildStaff({
      roleIds: assignment.roles.map(({ id }) => id),
      departmentIds: assignment.departments.map(({ id }) => id),
      hospitalId,
      login,
      displayName,
      lang,
      status: 'active',
      createdAt: now,
    });
    transaction.update(reference, { usesLeft: usesLeft - 1 });
    addStaff(transaction, collections, staff, credential);
    addLogEntry(transaction, collections, {
      id: logEntryId,
      action: 'invite_claimed',
      actor: staff,
      targetId: staff.id,
      targetLabel: displayName,
      changes: listChanges({}, { login, ...describeAssignment(assignment) }),
      at: now,
    });
  });
}
