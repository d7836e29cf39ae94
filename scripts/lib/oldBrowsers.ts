import { readFile, writeFile } from 'node:fs/promises';
import compat from 'core-js-compat';
import { transform as transformScript } from 'esbuild';
import { transform as transformStyles } from 'lightningcss';

// The oldest browsers that the site supports. Both were the first with flex gaps on their phones.
export const SCRIPT_TARGETS = ['safari14.1', 'chrome85'];
const POLYFILL_TARGETS = { safari: '14.1', chrome: '85' };
const STYLE_TARGETS = { safari: (14 << 16) | (1 << 8), chrome: 85 << 16 };

/** Imports every built-in of the language that those browsers lack, and `structuredClone`. */
export function buildPolyfillSource(): string {
  const { list } = compat({
    targets: POLYFILL_TARGETS,
    modules: [/^es\./, 'web.structured-clone'],
  });
  return list.map((name) => `import 'core-js/modules/${name}.js';`).join('\n');
}

/** Metro leaves newer syntax in libraries as it is. This rewrites it, and throws if it cannot. */
export async function lowerScriptSyntax(filePath: string): Promise<void> {
  const { code } = await transformScript(await readFile(filePath), {
    target: SCRIPT_TARGETS,
    minifyWhitespace: true,
    // Both browsers have them. esbuild asks for the newest version of Unicode.
    supported: { 'regexp-unicode-property-escapes': true },
    // A lookbehind cannot be rewritten, and would throw at run time.
    logOverride: { 'unsupported-regexp': 'error' },
  });
  await writeFile(filePath, code);
}

export function lowerStyles(css: string): string {
  const options = { filename: 'launch.css', targets: STYLE_TARGETS, minify: true };
  return transformStyles({ ...options, code: Buffer.from(css) }).code.toString();
}
