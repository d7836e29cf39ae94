import { spawn } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';
import { createInterface } from 'node:readline';
import { ROOT_DIRECTORY } from './paths';

export interface Queue {
  /** Scripts of package.json, which run one after the other. */
  scriptNames: string[];
  /** Added to this process's nice value, so a positive number lowers the scripts' priority. */
  niceIncrement?: number;
}

interface Options {
  packageDirectory?: string;
  printLine?: (line: string) => void;
}

interface ScriptResult {
  scriptName: string;
  hasPassed: boolean;
  durationSeconds: number;
}

async function runPackageScript(
  scriptName: string,
  niceIncrement: number,
  { packageDirectory, printLine }: Required<Options>,
): Promise<ScriptResult> {
  const startMs = Date.now();
  const child = spawn('npm', ['run', '--silent', scriptName], { cwd: packageDirectory });
  await once(child, 'spawn');
  const priority = Math.min(os.getPriority() + niceIncrement, os.constants.priority.PRIORITY_LOW);
  os.setPriority(child.pid!, priority);
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => printLine(`[${scriptName}] ${line}`));
  }
  await once(child, 'close');
  const durationSeconds = Math.round((Date.now() - startMs) / 1000);
  return { scriptName, hasPassed: child.exitCode === 0, durationSeconds };
}

/**
 * Runs the queues concurrently, and prefixes each line of output with its script's name. A failure
 * stops no other script: the promise rejects after the last one has ended.
 */
export async function runQueues(
  queues: Queue[],
  { packageDirectory = ROOT_DIRECTORY, printLine = console.log }: Options = {},
): Promise<void> {
  const options = { packageDirectory, printLine };
  const results: ScriptResult[] = [];
  await Promise.all(
    queues.map(async ({ scriptNames, niceIncrement = 0 }) => {
      for (const name of scriptNames) {
        results.push(await runPackageScript(name, niceIncrement, options));
      }
    }),
  );

  for (const { scriptName, hasPassed, durationSeconds } of results) {
    printLine(`${scriptName} ${hasPassed ? 'passed' : 'FAILED'} in ${durationSeconds} s`);
  }
  const failedNames = results.flatMap(({ scriptName, hasPassed }) => (hasPassed ? [] : scriptName));
  if (failedNames.length > 0) throw new Error(`Failed scripts: ${failedNames.join(', ')}`);
}
