import { spawnSync } from 'node:child_process';
import { ROOT_DIRECTORY } from '../../scripts/lib/paths';

/** Runs a file of scripts/ against the test's emulators, with `input` as what the operator types. */
export function runOperatorScript(fileName: string, scriptArguments: string[], input = '') {
  return spawnSync('node', ['--import', 'tsx', `scripts/${fileName}`, ...scriptArguments], {
    cwd: ROOT_DIRECTORY,
    env: process.env,
    input,
    encoding: 'utf8',
    timeout: 60_000,
  });
}
