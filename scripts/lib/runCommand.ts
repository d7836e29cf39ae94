import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { OFFLINE_ENVIRONMENT } from './emulatorSettings';
import { ROOT_DIRECTORY } from './paths';

/** Runs `command` on this terminal, with `options.env` added, and rejects unless it exits with 0. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  options: Omit<SpawnOptions, 'env'> & { env?: Record<string, string> } = {},
): Promise<void> {
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...options.env },
  });
  await once(child, 'exit');
  if (child.exitCode !== 0) {
    throw new Error(`${command} exited with ${child.exitCode ?? child.signalCode}`);
  }
}
