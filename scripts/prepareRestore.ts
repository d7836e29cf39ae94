// Makes a restored database safe to import into the live one, with Application Default Credentials.
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { prepareRestore } from '../functions/src/operator/prepareRestore';
import { runScript } from './lib/runScript';

const LIVE_DATABASE_ID = '(default)';
const USAGE = `Usage: npm run restore:prepare -- --project <id> --database <the restored copy, not ${LIVE_DATABASE_ID}>`;

runScript(async () => {
  const { project, database } = parseArgs({
    options: { project: { type: 'string' }, database: { type: 'string' } },
  }).values;
  if (!project || !database || database === LIVE_DATABASE_ID) throw new Error(USAGE);

  const app = initializeApp({ projectId: project });
  const reports = await prepareRestore(getFirestore(app, database), getFirestore(app), new Date());
  if (reports.length === 0) throw new Error(`Database "${database}" holds no hospital.`);
  for (const { code, name, closedRequestCount, restoredLogins, isSuspended } of reports) {
    console.log(`${code} "${name}"${isSuspended ? ', suspended' : ''}`);
    console.log(`  Calls and help requests closed: ${closedRequestCount}`);
    console.log(`  Accounts that return as in the backup: ${restoredLogins.join(', ') || 'none'}`);
  }
  console.log(`Database "${database}" is ready to export and import.`);
});
