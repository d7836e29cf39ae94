import { OPEN_REGISTRATION } from '../../functions/src/core/dependencies';
import { createFunctions } from '../../functions/src/createFunctions';
import { createProductionDependencies } from '../../functions/src/productionDependencies';
import { selectTranslator } from '../fakes/selectTranslator';

// dev/start.ts sets the variable.
const { translator } = selectTranslator(String(process.env.TRANSLATION_MODELS_DIRECTORY));

module.exports = createFunctions({
  ...createProductionDependencies(),
  translator,
  registration: OPEN_REGISTRATION,
});
