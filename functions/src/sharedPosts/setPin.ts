import { logAccountAction } from '../core/activityLog';
import { requireStaff } from '../core/authorization';
import { createCredential, getCredentialReference } from '../core/credentials';
import type { RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';

/** Replacing the credential also ends a PIN lockout. */
export async function setPin(
  requestContext: RequestContext,
  { pin }: { pin: string },
): Promise<void> {
  const context = await requireStaff(requestContext);
  const { staff, collections } = context;
  const credential = await createCredential(pin);
  await runOptimisticTransaction(context.database, (transaction) => {
    transaction.set(getCredentialReference(collections, 'pin', staff.id), credential);
    transaction.update(collections.staff.doc(staff.id), { hasPin: true });
    logAccountAction(transaction, context, 'pin_changed', staff);
  });
}
