import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';

const SUPERVISOR_PATH = path.join(ROOT_DIRECTORY, 'scripts', 'lib', 'supervisor.js');

/** Starts a command that gets exactly one SIGINT: on `stop`, or when this process ends in any way. */
export function startServerProcess(
  command: string,
  commandArguments: string[],
  options: { cwd?: string; env?: NodeJS.ProcessEnv } = {},
) {
  const supervisor = spawn(process.execPath, [SUPERVISOR_PATH, command, ...commandArguments], {
    ...options,
    // Ctrl-C must not reach the command too: a second SIGINT makes the Firebase CLI skip its export.
    detached: true,
  });
  const exited = once(supervisor, 'exit').then(() => supervisor.exitCode);
  return {
    stdout: supervisor.stdout,
    stderr: supervisor.stderr,
    /** Resolves to the exit code. */
    exited,
    hasExited: () => supervisor.exitCode !== null,
    stop: async (): Promise<void> => {
      supervisor.stdin.end();
      await exited;
    },
  };
}
