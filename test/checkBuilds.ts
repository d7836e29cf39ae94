// Builds every production bundle and checks its contents and the patient page's size.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { DEMO_HOSPITAL_CODE, DEMO_PASSWORD } from '../dev/seed/demoData';
import { INITIAL_SCRIPT_PATTERN, SITE_SETTINGS } from './support/browser/site';
import { listFiles } from '../scripts/lib/files';
import {
  CACHE_DIRECTORY,
  FUNCTIONS_BUILD_DIRECTORY,
  ROOT_DIRECTORY,
  TRANSLATION_BUILD_DIRECTORY,
} from '../scripts/lib/paths';
import { runCommand } from '../scripts/lib/runCommand';
import { runScript } from '../scripts/lib/runScript';

const PATIENT_BUDGET_BYTES = 190_000;

const WEB_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const APP_DIRECTORY = path.join(CACHE_DIRECTORY, 'production');

const FORBIDDEN_TEXTS = [
  DEMO_HOSPITAL_CODE,
  DEMO_PASSWORD,
  'FakePushSender',
  'FakeTranslator',
  'EXPO_PUBLIC_EMULATOR',
  '127.0.0.1:',
  '10.0.2.2:',
];

const DEVELOPMENT_MODULE_PATTERN = /^\/?(bench|dev|scripts|test)\/|\.test\.tsx?$/;

async function buildAll(): Promise<void> {
  const env = SITE_SETTINGS;
  await runCommand('npm', ['run', 'build:functions'], { env });
  await runCommand('npm', ['run', 'build:translation'], { env });
  await runCommand('npm', ['run', 'build:web'], { env });
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
  await runCommand(
    'expo',
    [
      'export',
      '--platform=all',
      '--source-maps',
      `--output-dir=${APP_DIRECTORY}`,
      ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    ],
    { env },
  );
}

/** Minification hides names, so the source maps say which modules a bundle contains. */
async function findDevelopmentModules(mapPath: string): Promise<string[]> {
  const { sources } = JSON.parse(await readFile(mapPath, 'utf8')) as { sources: string[] };
  return sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source.replaceAll('../', '')));
}

async function findForbiddenTexts(bundlePath: string): Promise<string[]> {
  const bundle = await readFile(bundlePath);
  return FORBIDDEN_TEXTS.filter((text) => bundle.includes(text));
}

async function findDevelopmentContent(directory: string): Promise<string[]> {
  const problems: string[] = [];
  for (const filePath of await listFiles(directory)) {
    const findings = [
      ...(filePath.endsWith('.map') ? await findDevelopmentModules(filePath) : []),
      ...(/\.(js|hbc|html)$/.test(filePath) ? await findForbiddenTexts(filePath) : []),
    ];
    const name = path.relative(ROOT_DIRECTORY, filePath);
    problems.push(...findings.map((finding) => `${name} contains ${finding}`));
  }
  return problems;
}

/** The compressed size of the scripts that must load before the app shows the call buttons. */
async function measureInitialScripts(): Promise<number> {
  const filePaths = await listFiles(WEB_DIRECTORY);
  const scriptPaths = filePaths.filter((filePath) => INITIAL_SCRIPT_PATTERN.test(filePath));
  if (scriptPaths.length === 0) throw new Error(`No file matches ${INITIAL_SCRIPT_PATTERN}`);
  let byteCount = 0;
  for (const scriptPath of scriptPaths) byteCount += (await stat(`${scriptPath}.br`)).size;
  return byteCount;
}

runScript(async () => {
  await buildAll();
  const directories = [
    WEB_DIRECTORY,
    APP_DIRECTORY,
    FUNCTIONS_BUILD_DIRECTORY,
    TRANSLATION_BUILD_DIRECTORY,
  ];
  const problems = (await Promise.all(directories.map(findDevelopmentContent))).flat();

  const byteCount = await measureInitialScripts();
  console.log(`Initial scripts: ${byteCount} of ${PATIENT_BUDGET_BYTES} bytes (brotli)`);
  if (byteCount > PATIENT_BUDGET_BYTES) problems.push('The initial scripts exceed their budget');

  if (problems.length > 0) throw new Error(problems.join('\n'));
  console.log('The production bundles contain no fake, test login or emulator address.');
});
