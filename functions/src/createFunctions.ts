import type { ServerDependencies } from './core/dependencies';
import { createCallable } from './createCallable';

export function createFunctions(dependencies: ServerDependencies) {
  return {
    handleCallRequest: createCallable(dependencies, 'handleCallRequest', { memory: '512MiB' }),
    handleAccountRequest: createCallable(dependencies, 'handleAccountRequest', {
      memory: '512MiB',
    }),
    handleAdminRequest: createCallable(dependencies, 'handleAdminRequest', {
      memory: '512MiB',
      timeoutSeconds: 300,
    }),
    handleTranslationRequest: createCallable(dependencies, 'handleTranslationRequest', {
      memory: '2GiB',
    }),
  };
}
