// Lists, suspends, resumes or deletes hospitals, with Application Default Credentials.
import { createInterface } from 'node:readline/promises';
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { normalizeCode } from '../domain/codes';
import type { Hospital } from '../domain/model/hospital';
import { getRootCollections, readValidDocuments } from '../functions/src/core/collections';
import {
  deleteHospital,
  findHospital,
  resumeHospital,
  suspendHospital,
} from '../functions/src/operator/hospitals';
import { runScript } from './lib/runScript';

const USAGE =
  'Usage: npm run hospitals -- list --project <id>\n' +
  '       npm run hospitals -- suspend|resume|delete --project <id> --code <hospital code>';

async function requireTypedCode({ name, code }: Hospital): Promise<void> {
  console.log(`This permanently deletes "${name}" with all of its accounts, calls and log.`);
  console.log('Type its code to continue:');
  for await (const line of createInterface({ input: process.stdin })) {
    if (normalizeCode(line) === code) return;
    break;
  }
  throw new Error(`The typed code is not ${code}. Nothing was deleted.`);
}

runScript(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, code: { type: 'string' } },
  });
  const [command] = positionals;
  if (!values.project || positionals.length !== 1) throw new Error(USAGE);
  const app = initializeApp({ projectId: values.project });
  const database = getFirestore(app);
  const dependencies = { database, auth: getAuth(app), getCurrentTime: () => new Date() };

  if (command === 'list') {
    const hospitals = await readValidDocuments(getRootCollections(database).hospitals);
    return console.table(hospitals, ['code', 'name', 'id', 'createdAt', 'isSuspended']);
  }
  if (!values.code) throw new Error(USAGE);
  const hospital = await findHospital(database, values.code);
  switch (command) {
    case 'suspend': {
      const closedCount = await suspendHospital(dependencies, hospital);
      return console.log(
        `Suspended "${hospital.name}". Calls and help requests closed: ${closedCount}.`,
      );
    }
    case 'resume':
      await resumeHospital(dependencies, hospital);
      return console.log(`Resumed "${hospital.name}".`);
    case 'delete':
      await requireTypedCode(hospital);
      await deleteHospital(dependencies, hospital);
      return console.log(`Deleted "${hospital.name}".`);
    default:
      throw new Error(USAGE);
  }
});
