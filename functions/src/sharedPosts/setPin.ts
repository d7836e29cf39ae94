import { addLogEntry } from '../core/activityLog';
import { requireStaff } from '../core/authorization';
import { createCredential, getCredentialReference } from '../core/credentials';
import type { RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';

/** Replacing the credential also ends a PIN lockout. */
export async function setPin(context: RequestContext, { pin }: { pin: string }): Promise<void> {
  const { staff, collections } = await requireStaff(context);
  const credential = await createCredential(pin);
  await runOptimisticTransaction(context.database, (transaction) => {
    transaction.set(getCredentialReference(collections, 'pin', staff.id), credential);
    transaction.update(collections.staff.doc(staff.id), { hasPin: true });
    addLogEntry(transaction, collections, {
      action: 'pin_changed',
      actor: staff,
      targetId: staff.id,
      targetLabel: staff.displayName,
      at: context.getCurrentTime(),
    });
  });
}
