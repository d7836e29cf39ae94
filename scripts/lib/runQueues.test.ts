import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { runQueues, type Queue } from './runQueues';

const SCRIPTS = {
  pass: 'echo output',
  fail: 'echo error >&2; exit 3',
  createFile: 'touch marker',
  waitForFile: 'until [ -e marker ]; do sleep 0.1; done',
  printPriority: 'node -p "os.getPriority()"',
};

let packageDirectory: string;
let lines: string[];

beforeEach(async () => {
  lines = [];
  packageDirectory = await mkdtemp(path.join(os.tmpdir(), 'wardlight-queues-'));
  const packagePath = path.join(packageDirectory, 'package.json');
  await writeFile(packagePath, JSON.stringify({ scripts: SCRIPTS }));
});

afterEach(() => rm(packageDirectory, { recursive: true }));

function runSampleQueues(...queues: Queue[]): Promise<void> {
  return runQueues(queues, { packageDirectory, printLine: (line) => lines.push(line) });
}

test('a failed script fails the run, after the rest of its queue has run', async () => {
  const run = runSampleQueues({ scriptNames: ['fail', 'pass'] });

  await expect(run).rejects.toThrow('Failed scripts: fail');
  expect(lines).toEqual([
    '[fail] error',
    '[pass] output',
    expect.stringMatching(/^fail FAILED in \d+ s$/),
    expect.stringMatching(/^pass passed in \d+ s$/),
  ]);
});

test('queues run concurrently', async () => {
  const run = runSampleQueues({ scriptNames: ['waitForFile'] }, { scriptNames: ['createFile'] });

  await expect(run).resolves.toBeUndefined();
});

test('a script inherits the lowered priority of its queue', async () => {
  await runSampleQueues({ scriptNames: ['printPriority'], niceIncrement: 40 });

  expect(lines).toContain(`[printPriority] ${os.constants.priority.PRIORITY_LOW}`);
});
