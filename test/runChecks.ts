// Runs every check but the tests. Parts of a build use only one core, so the rest runs beside it.
import { runQueues } from '../scripts/lib/runQueues';
import { runScript } from '../scripts/lib/runScript';

runScript(() =>
  runQueues([
    { scriptNames: ['check:builds'] },
    { scriptNames: ['format:check', 'typecheck', 'lint'] },
  ]),
);
