import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

const savedAccountsSchema = z.object({
  users: z.array(z.object({ localId: z.string(), validSince: z.string().default('0') })),
});

/**
 * The Auth emulator's import sets each account's `validSince` to the time of the import, which
 * revokes every sign-in. This writes the exported values back. The Admin SDK cannot set them.
 */
export async function restoreSignIns(dataDirectory: string, projectId: string): Promise<void> {
  const accountsPath = path.join(dataDirectory, 'auth_export', 'accounts.json');
  if (!existsSync(accountsPath)) return;
  const { users } = savedAccountsSchema.parse(JSON.parse(await readFile(accountsPath, 'utf8')));
  const apiUrl = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1`;
  for (const user of users) {
    const response = await fetch(`${apiUrl}/projects/${projectId}/accounts:update`, {
      method: 'POST',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify(user),
    });
    if (!response.ok)
      throw new Error(`Updating account ${user.localId} failed: ${await response.text()}`);
  }
}
