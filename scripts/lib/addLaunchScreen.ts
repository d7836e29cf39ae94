import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { LANGUAGES } from '../../domain/languages';
import { buildLaunchTemplate } from '../../src/launch/launchMarkup';
import { LAUNCH_STYLES } from '../../src/launch/launchStyles';
import { readCatalog } from './catalogFiles';
import { ROOT_DIRECTORY } from './paths';

const ROOT_ELEMENT = '<div id="root"></div>';

/** Returns the script's URL path. The Content-Security-Policy forbids an inline script. */
async function bundleLaunchScript(siteDirectory: string): Promise<string> {
  const { metafile } = await build({
    absWorkingDir: siteDirectory,
    entryPoints: [path.join(ROOT_DIRECTORY, 'src', 'launch', 'launchScript.web.ts')],
    entryNames: 'launch-[hash]',
    outdir: '_expo/static/js/web',
    bundle: true,
    minify: true,
    metafile: true,
    target: 'es2020',
  });
  return `/${Object.keys(metafile.outputs).join()}`;
}

/** Adds the launch screen of a room link to an exported site, ahead of the app's scripts. */
export async function addLaunchScreen(siteDirectory: string): Promise<void> {
  const htmlPath = path.join(siteDirectory, 'index.html');
  const html = await readFile(htmlPath, 'utf8');
  if (!html.includes(ROOT_ELEMENT)) throw new Error(`${htmlPath} lacks ${ROOT_ELEMENT}`);
  const markup = [
    ROOT_ELEMENT,
    `<style>${LAUNCH_STYLES}</style>`,
    ...LANGUAGES.map((language) => buildLaunchTemplate(language, readCatalog(language).patient)),
    `<script src="${await bundleLaunchScript(siteDirectory)}"></script>`,
  ];
  await writeFile(
    htmlPath,
    html.replace(ROOT_ELEMENT, () => markup.join('\n')),
  );
}
