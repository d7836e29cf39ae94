import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, context, type BuildOptions } from 'esbuild';
import { DEFAULT_REGION } from './emulatorSettings';
import { ROOT_DIRECTORY } from './paths';
import { loadSettingsFile } from './settingsFile';

export const DEVELOPMENT_FUNCTIONS_ENTRY = 'dev/functions/index.ts';

/** These load files of their own at run time, so Cloud Functions installs them. */
const EXTERNAL_PACKAGES = [
  '@browsermt/bergamot-translator',
  'firebase-admin',
  'firebase-functions',
];

function getBuildOptions(
  entryPath: string,
  outputDirectory: string,
  region = DEFAULT_REGION,
): BuildOptions {
  return {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: {
      index: entryPath,
      bergamotWorker: 'functions/src/translation/bergamotWorker.ts',
    },
    outdir: outputDirectory,
    bundle: true,
    sourcemap: true,
    platform: 'node',
    target: 'node20',
    external: EXTERNAL_PACKAGES,
    define: {
      'process.env.EXPO_PUBLIC_FUNCTIONS_REGION': JSON.stringify(region),
      'process.env.EXPO_PUBLIC_WEB_ORIGIN': JSON.stringify(
        process.env.EXPO_PUBLIC_WEB_ORIGIN ?? '',
      ),
    },
    logLevel: 'warning',
  };
}

async function readInstalledVersion(packageName: string): Promise<string> {
  const manifestPath = path.join(ROOT_DIRECTORY, 'node_modules', packageName, 'package.json');
  return (JSON.parse(await readFile(manifestPath, 'utf8')) as { version: string }).version;
}

async function writeManifest(outputDirectory: string): Promise<void> {
  const dependencies: Record<string, string> = {};
  for (const name of EXTERNAL_PACKAGES) dependencies[name] = await readInstalledVersion(name);
  const manifest = {
    name: 'wardlight-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies,
  };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}

/** Writes a directory that Cloud Functions and the emulator can run as it is. */
export async function bundleFunctions(
  entryPath: string,
  outputDirectory: string,
  region?: string,
): Promise<void> {
  await build(getBuildOptions(entryPath, outputDirectory, region));
  await writeManifest(outputDirectory);
}

/** Bundles now and after each change to a source file. Resolves to the function that ends this. */
export async function watchFunctions(entryPath: string, outputDirectory: string) {
  const buildContext = await context(getBuildOptions(entryPath, outputDirectory));
  await buildContext.rebuild();
  await writeManifest(outputDirectory);
  await buildContext.watch();
  return () => buildContext.dispose();
}

/** Builds one codebase of firebase.json for the region in .env, into an empty directory. */
export async function buildCodebase(entryPath: string, outputDirectory: string): Promise<void> {
  loadSettingsFile();
  const region = process.env.EXPO_PUBLIC_FUNCTIONS_REGION;
  if (!region)
    throw new Error('The setting EXPO_PUBLIC_FUNCTIONS_REGION is missing. See .env.example.');
  await rm(outputDirectory, { recursive: true, force: true });
  await bundleFunctions(entryPath, outputDirectory, region);
  console.log(`Built ${path.relative(ROOT_DIRECTORY, outputDirectory)}`);
}
