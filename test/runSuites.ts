// Runs every suite, as `npm test`. The browser tests spend much of their time waiting for the app's
// timers, so the Jest suites run beside them, at a lower priority that leaves them the CPU they need.
import { runScript } from '../scripts/lib/runScript';
import { runQueues } from '../scripts/lib/runQueues';

runScript(() =>
  runQueues([
    { scriptNames: ['test:e2e'] },
    { scriptNames: ['test:unit', 'test:integration'], niceIncrement: 5 },
  ]),
);
