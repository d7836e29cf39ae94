import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Linter } from 'eslint';

/** Writes `sources` to a temporary directory, and returns the messages for its `index.ts`. */
function lintEntryFile(sources: Record<string, string>): string[] {
  const directory = mkdtempSync(path.join(tmpdir(), 'import-graph-'));
  for (const [name, source] of Object.entries(sources)) {
    writeFileSync(path.join(directory, name), source);
  }
  const config: Linter.Config = {
    files: ['*.ts'],
    plugins: { graph: jest.requireActual('./importGraphPlugin') },
    rules: { 'graph/no-cycle': 'error', 'graph/no-entry-chunk-package': ['error', '^zod'] },
  };
  const messages = new Linter({ cwd: directory }).verify('', config, `${directory}/index.ts`);
  rmSync(directory, { recursive: true });
  return messages.map(({ message }) => message);
}

test.each([
  ['a type import', { 'a.ts': "import type { Type } from './index';" }],
  ['a re-export', { 'a.ts': "export * from './index';" }],
  ['import()', { 'a.ts': "export const load = () => import('./index');" }],
  ['one platform', { 'a.ts': '', 'a.android.ts': "import './index';" }],
])('reports a cycle through %s', (_title, sources) => {
  expect(lintEntryFile({ 'index.ts': "import './a';", ...sources })).toEqual([
    expect.stringMatching(/^Import cycle: index.ts → a.*ts → index.ts$/),
  ]);
});

test('reports a restricted package with the import chain that loads it', () => {
  const sources = { 'index.ts': "import './a';", 'a.ts': '', 'a.web.ts': "import 'zod';" };
  expect(lintEntryFile(sources)).toEqual(['The entry chunk loads "zod": index.ts → a.web.ts']);
});

test.each([
  ['a type import', { 'index.ts': "import type { Type } from './a';" }],
  ['import()', { 'index.ts': "void import('./a');" }],
  ['a native file', { 'index.ts': "import './a';", 'a.web.ts': '' }],
])('allows a restricted package behind %s', (_title, sources) => {
  expect(lintEntryFile({ 'a.ts': "import 'zod';", ...sources })).toEqual([]);
});
