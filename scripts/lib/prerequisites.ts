import { spawnSync } from 'node:child_process';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

export function assertEmulatorPrerequisites(): void {
  // macOS ships a `java` stub that exits with an error when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java was not found on PATH. The Firestore emulator needs Java 17 or later.');
  }
  if (which.sync('firebase', { nothrow: true }) === null) {
    throw new Error(
      'The Firebase CLI was not found on PATH. Install it with "npm install --global firebase-tools@14".',
    );
  }
}

export function findChromiumPath(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  for (const command of commands) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath !== null) return executablePath;
  }
  throw new Error(
    `Chromium was not found (tried ${commands.join(', ')}). Install it, or set CHROMIUM_PATH.`,
  );
}
