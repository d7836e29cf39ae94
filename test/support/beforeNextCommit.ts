import { OptimisticTransaction } from '../../functions/src/core/optimisticTransaction';

/** Runs `action` between the reads and the commit of the next transaction, as a concurrent request. */
export function runBeforeNextCommit(action: () => Promise<unknown>): void {
  const spy = jest.spyOn(OptimisticTransaction.prototype, 'commit');
  spy.mockImplementation(async function (this: OptimisticTransaction) {
    spy.mockRestore();
    await action();
    return this.commit();
  });
}
