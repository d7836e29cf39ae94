// Publishes release news to the bell of every hospital, with Application Default Credentials.
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { MAX_NOTICE_BODY_LENGTH, MAX_NOTICE_TITLE_LENGTH } from '../domain/model/notice';
import { noticeTextSchema } from '../domain/requests/notices';
import { publishReleaseNews } from '../functions/src/notices/releaseNews';
import { runScript } from './lib/runScript';

const USAGE =
  'Usage: npm run release-news -- --project <id> --release <version> ' +
  `--title <1 to ${MAX_NOTICE_TITLE_LENGTH} characters> --body <1 to ${MAX_NOTICE_BODY_LENGTH} characters>`;

runScript(async () => {
  const { project, release, title, body } = parseArgs({
    options: {
      project: { type: 'string' },
      release: { type: 'string' },
      title: { type: 'string' },
      body: { type: 'string' },
    },
  }).values;
  const text = noticeTextSchema.safeParse({ title, body });
  if (!project || !release || !text.success) throw new Error(USAGE);

  const database = getFirestore(initializeApp({ projectId: project }));
  await publishReleaseNews({ database, getCurrentTime: () => new Date() }, release, text.data);
  console.log(`Published the news for release ${release} to project ${project}.`);
});
