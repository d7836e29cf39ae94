import { buildCodebase } from './lib/bundleFunctions';
import { FUNCTIONS_BUILD_DIRECTORY } from './lib/paths';
import { runScript } from './lib/runScript';

runScript(() => buildCodebase('functions/src/index.ts', FUNCTIONS_BUILD_DIRECTORY));
