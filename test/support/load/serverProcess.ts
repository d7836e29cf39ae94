// Usage: serverProcess.ts job | serverProcess.ts callable <port>
// Runs a production handler in a process of its own, which the fault test can kill.
import express from 'express';
import type { ServerDependencies } from '../../../functions/src/core/dependencies';
import { createCallable } from '../../../functions/src/createCallable';
import { runEscalationJob } from '../../../functions/src/escalation/escalationJob';
import { createProductionDependencies } from '../../../functions/src/productionDependencies';
import { LOOPBACK_HOST } from '../../../scripts/lib/emulatorSettings';

/** Alternately fails before and after the write. The job's retries are left to succeed. */
function injectSendFailures(dependencies: ServerDependencies): ServerDependencies {
  let sendCount = 0;
  return {
    ...dependencies,
    createPushSender: (hospitalId) => {
      const pushSender = dependencies.createPushSender(hospitalId);
      return {
        ...pushSender,
        async send(tokens, payload) {
          const position = (sendCount += 1) % 6;
          if (position === 1) throw new Error('Injected failure before the send');
          await pushSender.send(tokens, payload);
          if (position === 4) throw new Error('Injected failure after the send');
        },
      };
    },
  };
}

const [role, port] = process.argv.slice(2);
const dependencies = createProductionDependencies();
process.on('disconnect', () => process.exit());

if (role === 'job') {
  void runEscalationJob(dependencies, new AbortController().signal);
  process.send?.('ready');
} else {
  const callable = createCallable(injectSendFailures(dependencies), 'handleCallRequest', {});
  express()
    .use(express.json())
    .use((request, response) => callable(request as Parameters<typeof callable>[0], response))
    .listen(Number(port), LOOPBACK_HOST, () => process.send?.('ready'));
}
