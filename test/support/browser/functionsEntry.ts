// The production entry, except that translation needs no models and registration is open,
// plus the benchmarks' baseline.
import { onCall } from 'firebase-functions/https';
import { FakeTranslator } from '../../../dev/fakes/FakeTranslator';
import { OPEN_REGISTRATION } from '../../../functions/src/core/dependencies';
import { createCallable } from '../../../functions/src/createCallable';
import { createProductionDependencies } from '../../../functions/src/productionDependencies';

export * from '../../../functions/src/index';

const dependencies = {
  ...createProductionDependencies(),
  translator: new FakeTranslator(),
  registration: OPEN_REGISTRATION,
};

export const handleAccountRequest = createCallable(dependencies, 'handleAccountRequest', {});

export const handleTranslationRequest = createCallable(
  dependencies,
  'handleTranslationRequest',
  {},
);

/** The least that any callable can do before a listener sees a change: one write. */
export const writeBaselineDocument = onCall<{ path: string }>(async ({ data }) => {
  await dependencies.database.doc(data.path).set({ createdAt: new Date() });
});
