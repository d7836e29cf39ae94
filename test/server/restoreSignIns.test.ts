import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { restoreSignIns } from '../../dev/restoreSignIns';
import { createTestServer } from '../support/testServer';

/** Imports one account as the emulator does at its start, and returns its revocation time. */
async function restoreAccount(savedFields: { validSince?: string }): Promise<Date> {
  const { dependencies, projectId } = createTestServer();
  const dataDirectory = await mkdtemp(path.join(os.tmpdir(), 'wardlight-data-'));
  await mkdir(path.join(dataDirectory, 'auth_export'));
  await writeFile(
    path.join(dataDirectory, 'auth_export', 'accounts.json'),
    JSON.stringify({ users: [{ localId: 'maria', ...savedFields }] }),
  );
  await dependencies.auth.importUsers([{ uid: 'maria' }]);

  await restoreSignIns(dataDirectory, projectId);

  await rm(dataDirectory, { recursive: true });
  return new Date((await dependencies.auth.getUser('maria')).tokensValidAfterTime ?? 0);
}

test('a restart of the development server revokes no sign-in', async () => {
  expect(await restoreAccount({})).toEqual(new Date(0));
});

test('a revocation from before the restart keeps its time', async () => {
  expect(await restoreAccount({ validSince: '1700000000' })).toEqual(new Date(1_700_000_000_000));
});
