// Usage: withEmulators.ts [command...]
// Runs the command against the Auth and Firestore emulators, which it starts unless they already
// listen. Without a command, the emulators run until Ctrl-C, for later test runs to reuse.
import { startEmulators } from './lib/emulators';
import { getEmulatorEnvironment, getEmulatorPorts } from './lib/emulatorSettings';
import { isPortListening } from './lib/ports';
import { runCommand } from './lib/runCommand';
import { runScript, waitForShutdownSignal } from './lib/runScript';

runScript(async () => {
  const [command, ...commandArguments] = process.argv.slice(2);
  const shutdownSignal = waitForShutdownSignal();
  const isRunning = await isPortListening(getEmulatorPorts('integration').firestore);
  const emulators = isRunning ? null : await startEmulators({ profile: 'integration' });
  try {
    if (command === undefined) {
      console.log('The test emulators are running. Press Ctrl-C to stop them.');
      await shutdownSignal;
    } else {
      await runCommand(command, commandArguments, { env: getEmulatorEnvironment('integration') });
    }
  } finally {
    await emulators?.stop();
  }
});
