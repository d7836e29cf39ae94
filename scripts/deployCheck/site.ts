import firebaseConfig from '../../firebase.json';
import { fetchWithTimeout, type Deployment, type Problem } from './deployment';

/** Any code serves, because the site answers every room link with the same page. */
const ROOM_PATH = '/r/ABCDEFGH23';
const ENTRY_SCRIPT_PATTERN = /src="(\/_expo\/[^"]*\/index-\w+\.js)"/;

const FIX =
  'Deploy the site again. On another host, follow "Another static host" in docs/deployment.md.';

/** `source` names a rule of firebase.json. */
function listWrongHeaders({ url, headers }: Response, source: string): string[] {
  return firebaseConfig.hosting.headers
    .filter((rule) => rule.source === source)
    .flatMap((rule) => rule.headers)
    .filter(({ key, value }) => headers.get(key) !== value)
    .map(({ key }) => `${url} has ${key}: ${headers.get(key) ?? '(none)'}, unlike firebase.json.`);
}

async function listFindings(webOrigin: string): Promise<string[]> {
  const page = await fetchWithTimeout(webOrigin + ROOM_PATH);
  const scriptPath = ENTRY_SCRIPT_PATTERN.exec(await page.text())?.[1];
  if (!page.ok || scriptPath === undefined) {
    return [`${page.url} answered HTTP ${page.status} without the app, so room links do not open.`];
  }
  const script = await fetchWithTimeout(webOrigin + scriptPath, {
    headers: { 'Accept-Encoding': 'br' },
  });
  await script.body?.cancel();
  return [
    ...listWrongHeaders(page, '**'),
    ...listWrongHeaders(script, '/@(_expo|assets)/**'),
    ...(script.headers.get('Content-Encoding') === 'br'
      ? []
      : [`${script.url} is not sent as brotli.`]),
  ];
}

export async function checkSite({ webOrigin }: Deployment): Promise<Problem[]> {
  return (await listFindings(webOrigin)).map((finding) => ({ finding, fix: FIX }));
}
