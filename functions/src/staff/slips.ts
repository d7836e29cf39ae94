import { addHours } from 'date-fns/addHours';
import { chunk, compact, union } from 'es-toolkit';
import * as v from 'valibot';
import type { z } from 'zod';
import {
  getSlipStatus,
  needsActivation,
  SLIP_VALID_DAYS,
  type Slip,
} from '../../../domain/accounts/slips';
import { INVITE_TOKEN_LENGTH } from '../../../domain/model/invite';
import type { staffAdminSchemas } from '../../../domain/requests/accounts';
import { logAccountAction } from '../core/activityLog';
import { requireAdmin, type StaffContext } from '../core/authorization';
import { getCollection, readQuery, type HospitalCollections } from '../core/collections';
import { runConfigurationTransaction } from '../core/configurationTransaction';
import type { OptimisticTransaction } from '../core/optimisticTransaction';
import { generateCode } from '../core/randomCodes';
import { STAFF_PER_TRANSACTION } from './importStaff';

/** The token works only while `activation.slipExpiresAt` of the staff document is in the future. */
const storedSlipSchema = v.object({
  /** The person's staff id. */
  id: v.string(),
  token: v.string(),
  /** The administrators who have received `token`. */
  viewerIds: v.array(v.string()),
  /** Derived from the idempotency key of the request that used the slip. */
  claimId: v.nullable(v.string()),
});

export function getSlipCollection({ hospital }: HospitalCollections) {
  return getCollection(hospital, 'slips', storedSlipSchema);
}

async function issueSlip(
  transaction: OptimisticTransaction,
  context: StaffContext,
  staffId: string,
  shouldReplace: boolean,
): Promise<Slip | null> {
  const staffReference = context.collections.staff.doc(staffId);
  const slipReference = getSlipCollection(context.collections).doc(staffId);
  const [staff, storedSlip] = await Promise.all([
    transaction.getRequired(staffReference),
    transaction.get(slipReference),
  ]);
  if (!needsActivation(staff)) return null;

  const now = context.getCurrentTime();
  const keptSlip = !shouldReplace && getSlipStatus(staff, now) === 'valid' ? storedSlip : undefined;
  const token = keptSlip?.token ?? generateCode(INVITE_TOKEN_LENGTH);
  const expiresAt =
    (keptSlip && staff.activation?.slipExpiresAt) ?? addHours(now, SLIP_VALID_DAYS * 24);
  if (!keptSlip?.viewerIds.includes(context.staff.id)) {
    const viewerIds = union(keptSlip?.viewerIds ?? [], [context.staff.id]);
    transaction.set(slipReference, { id: staffId, token, viewerIds, claimId: null });
    transaction.update(staffReference, { activation: { slipExpiresAt: expiresAt } });
    logAccountAction(transaction, context, 'slip_issued', staff);
  }
  return { staffId, token, expiresAtMs: expiresAt.getTime() };
}

/**
 * A valid slip is returned again unless `shouldReplace` is set, so that printing twice does not void
 * slips that were handed out. People who have a password or are deactivated get none.
 */
export async function issueSlips(
  context: StaffContext,
  { staffIds, shouldReplace }: z.output<typeof staffAdminSchemas.issueSlips>,
) {
  const slips: Slip[] = [];
  for (const chunkIds of chunk(staffIds, STAFF_PER_TRANSACTION)) {
    const chunkSlips = await runConfigurationTransaction(context, async (transaction) => {
      // `revokeViewedSlips` does not see a slip that is issued after it.
      await requireAdmin(context);
      return Promise.all(chunkIds.map((id) => issueSlip(transaction, context, id, shouldReplace)));
    });
    slips.push(...compact(chunkSlips));
  }
  return { slips };
}

/** Voids the unused slips whose tokens the administrator has received. */
export async function revokeViewedSlips(
  transaction: OptimisticTransaction,
  { collections }: StaffContext,
  adminId: string,
): Promise<void> {
  const slips = await readQuery(
    getSlipCollection(collections).where('viewerIds', 'array-contains', adminId),
  );
  await Promise.all(
    slips.map(async ({ id }) => {
      const reference = collections.staff.doc(id);
      const { activation } = await transaction.getRequired(reference);
      if (activation) transaction.update(reference, { activation: { slipExpiresAt: null } });
    }),
  );
}
