// Checks a deployed project against the settings in .env, with Application Default Credentials.
import { parseArgs } from 'node:util';
import { applicationDefault, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { readSettings } from '../src/services/settings';
import { runChecks } from './deployCheck/runChecks';
import { runScript } from './lib/runScript';
import { loadSettingsFile } from './lib/settingsFile';

runScript(async () => {
  const { project } = parseArgs({ options: { project: { type: 'string' } } }).values;
  if (!project) throw new Error('Usage: npm run deploy:check -- --project <id>');
  loadSettingsFile();
  const { firebase, functionsRegion, firestoreOrigin, webOrigin } = readSettings();
  if (project !== firebase.projectId) {
    throw new Error(
      `--project is ${project}, but .env holds the settings of ${firebase.projectId}`,
    );
  }

  const credential = applicationDefault();
  const results = await runChecks({
    projectId: project,
    region: functionsRegion,
    apiKey: firebase.apiKey,
    webOrigin,
    functionsUrl: `https://${functionsRegion}-${project}.cloudfunctions.net`,
    authUrl: 'https://identitytoolkit.googleapis.com/v1',
    firestoreAdminUrl: `${firestoreOrigin}/v1`,
    database: getFirestore(initializeApp({ projectId: project, credential })),
    getAccessToken: async () => (await credential.getAccessToken()).access_token,
    getCurrentTime: () => new Date(),
  });
  for (const { name, problems } of results) {
    console.log(`${problems.length === 0 ? 'ok    ' : 'FAILED'} ${name}`);
    for (const { finding, fix } of problems) console.log(`       ${finding}\n       Fix: ${fix}`);
  }
  if (results.some(({ problems }) => problems.length > 0))
    throw new Error('The deployment is not ready.');
});
