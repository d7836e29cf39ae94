// The entry of the `translation` codebase. Only this function is deployed with the models, so the
// others deploy without them.
import { createFunctions } from './createFunctions';
import { createProductionDependencies } from './productionDependencies';

export const { handleTranslationRequest } = createFunctions(createProductionDependencies());
