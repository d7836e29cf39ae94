import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import { LANGUAGES } from '../../domain/languages';
import { COMMON_CHUNK_META_NAME } from '../../src/launch/chunkLoader.web';
import { buildLaunchTemplate } from '../../src/launch/launchMarkup';
import { LAUNCH_STYLES } from '../../src/launch/launchStyles';
import { readCatalog } from './catalogFiles';
import { buildPolyfillSource, lowerStyles, SCRIPT_TARGETS } from './oldBrowsers';
import { ROOT_DIRECTORY } from './paths';

const ROOT_ELEMENT = '<div id="root"></div>';

const LAUNCH_DIRECTORY = path.join(ROOT_DIRECTORY, 'src', 'launch');

const SCRIPT_DIRECTORY = '_expo/static/js/web';

/** Returns the URL path of the chunk that Expo names after the lazy module `moduleName`. */
async function findChunkPath(siteDirectory: string, moduleName: string): Promise<string> {
  const fileNames = await readdir(path.join(siteDirectory, SCRIPT_DIRECTORY));
  const fileName = fileNames.find((name) => name.startsWith(`${moduleName}-`));
  if (!fileName) throw new Error(`${siteDirectory} has no chunk for the module "${moduleName}"`);
  return `/${SCRIPT_DIRECTORY}/${fileName}`;
}

/** Returns the script's URL path. The Content-Security-Policy forbids an inline script. */
async function bundleScript(siteDirectory: string, options: BuildOptions): Promise<string> {
  const { metafile } = await build({
    outdir: SCRIPT_DIRECTORY,
    ...options,
    absWorkingDir: siteDirectory,
    bundle: true,
    minify: true,
    metafile: true,
    target: SCRIPT_TARGETS,
  });
  return `/${Object.keys(metafile.outputs).join()}`;
}

/** Also writes the two scripts that the launch script loads. */
async function bundleLaunchScript(siteDirectory: string): Promise<string> {
  await bundleScript(siteDirectory, {
    entryPoints: { serviceWorker: path.join(LAUNCH_DIRECTORY, 'serviceWorker.web.ts') },
    // A service worker controls only the paths below its own directory.
    outdir: '.',
  });
  const polyfillPath = await bundleScript(siteDirectory, {
    stdin: { contents: buildPolyfillSource(), resolveDir: ROOT_DIRECTORY },
    entryNames: 'polyfills-[hash]',
  });
  return bundleScript(siteDirectory, {
    entryPoints: [path.join(LAUNCH_DIRECTORY, 'launchScript.web.ts')],
    entryNames: 'launch-[hash]',
    define: {
      POLYFILL_PATH: JSON.stringify(polyfillPath),
      COMMON_CHUNK_PATH: JSON.stringify(await findChunkPath(siteDirectory, '__common')),
      STAFF_CHUNK_PATH: JSON.stringify(await findChunkPath(siteDirectory, 'deferredScreens')),
      FIRESTORE_CHUNK_PATH: JSON.stringify(await findChunkPath(siteDirectory, 'firestoreClient')),
    },
  });
}

/** Throws if Expo's page no longer contains `oldText`. */
function replaceText(html: string, oldText: string, newLines: string[]): string {
  if (!html.includes(oldText)) throw new Error(`The exported index.html lacks ${oldText}`);
  return html.replace(oldText, () => newLines.join('\n'));
}

/** Lets the entry run before the common chunk arrives, and starts the downloads that follow it. */
async function reorderChunks(siteDirectory: string, html: string): Promise<string> {
  const commonPath = await findChunkPath(siteDirectory, '__common');
  return replaceText(html, `<script src="${commonPath}" defer></script>`, [
    `<meta name="${COMMON_CHUNK_META_NAME}" content="${commonPath}">`,
    `<link rel="preload" as="script" href="${await findChunkPath(siteDirectory, 'appClient')}">`,
    `<link rel="preload" as="script" href="${await findChunkPath(siteDirectory, 'App')}">`,
    '<link rel="preconnect" href="https://identitytoolkit.googleapis.com" crossorigin>',
  ]);
}

/** Adds the launch screen of a room link to an exported site, ahead of the app's scripts. */
export async function addLaunchScreen(siteDirectory: string): Promise<void> {
  const htmlPath = path.join(siteDirectory, 'index.html');
  const html = replaceText(await readFile(htmlPath, 'utf8'), ROOT_ELEMENT, [
    ROOT_ELEMENT,
    `<style>${lowerStyles(LAUNCH_STYLES)}</style>`,
    ...LANGUAGES.map((language) => buildLaunchTemplate(language, readCatalog(language).patient)),
    `<script src="${await bundleLaunchScript(siteDirectory)}"></script>`,
  ]);
  await writeFile(htmlPath, await reorderChunks(siteDirectory, html));
}
