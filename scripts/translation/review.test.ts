import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { installDictionaryModel } from '../../test/support/translation/dictionaryModel';

let directory: string;

function runReview(...args: string[]) {
  const command = ['--require', 'tsx/cjs', path.join(__dirname, 'review.ts')];
  return spawnSync(process.execPath, [...command, '--models', directory, ...args], {
    encoding: 'utf8',
  });
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'wardlight-review-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

test('prints each sentence with the engine’s output, a failure or a missing model', () => {
  installDictionaryModel(directory, 'es-en', { agua: 'water' });
  const sentencesPath = path.join(directory, 'sentences.json');
  writeFileSync(sentencesPath, JSON.stringify({ es: ['agua', 'manta'] }));

  const { stdout } = runReview('--sentences', sentencesPath, '--to', 'en,de');

  expect(stdout.split('\n').filter(Boolean)).toEqual([
    'es -> en',
    '  agua',
    '    = water',
    '  manta',
    expect.stringContaining('NOT TRANSLATED'),
    'es -> de: no model installed',
  ]);
});

test('names the download command when no model is installed', () => {
  expect(runReview()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('npm run translation:download'),
  });
});
