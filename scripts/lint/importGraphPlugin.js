// ESLint rules that follow imports across files. `import/no-cycle` skips type imports and
// resolves each import to a single platform's file.
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { memoize } = require('es-toolkit');
const ts = require('typescript');

const PLATFORM_SUFFIXES = ['.web', '.android', '.ios', ''];

/** Returns the existing source files for a relative `specifier`, in the order of `suffixes`. */
function resolveFiles(importer, specifier, suffixes) {
  if (!specifier.startsWith('.')) return [];
  const basePath = path.resolve(path.dirname(importer), specifier);
  return [...suffixes, '/index']
    .flatMap((suffix) => [`${basePath}${suffix}.ts`, `${basePath}${suffix}.tsx`])
    .filter((file) => existsSync(file));
}

/** `kind` is `static`, `type` or `dynamic`. Cached until the ESLint process exits. */
const listImports = memoize((file) => {
  const imports = [];
  function visitNode(node) {
    if (node.moduleSpecifier) {
      const kind = (node.importClause ?? node).isTypeOnly ? 'type' : 'static';
      imports.push({ specifier: node.moduleSpecifier.text, kind });
    } else if (node.expression?.kind === ts.SyntaxKind.ImportKeyword) {
      imports.push({ specifier: node.arguments[0].text ?? '', kind: 'dynamic' });
    } else ts.forEachChild(node, visitNode);
  }
  visitNode(ts.createSourceFile(file, readFileSync(file, 'utf8'), ts.ScriptTarget.Latest));
  return imports;
});

const listDependencies = memoize((file) =>
  listImports(file).flatMap(({ specifier, kind }) =>
    resolveFiles(file, specifier, kind === 'type' ? [''] : PLATFORM_SUFFIXES),
  ),
);

const listStaticWebDependencies = (file) =>
  listImports(file)
    .filter(({ kind }) => kind === 'static')
    .flatMap(({ specifier }) => resolveFiles(file, specifier, ['.web', '']).slice(0, 1));

/** Maps each file that `entryFile` reaches to the shortest import chain that ends with it. */
function findImportChains(entryFile, listNextFiles) {
  const chains = new Map([[entryFile, [entryFile]]]);
  for (const [file, chain] of chains) {
    for (const nextFile of listNextFiles(file)) {
      if (!chains.has(nextFile)) chains.set(nextFile, [...chain, nextFile]);
    }
  }
  return chains;
}

const formatChain = (cwd, files) => files.map((file) => path.relative(cwd, file)).join(' → ');

const noCycle = {
  create: ({ cwd, filename, report }) => ({
    Program(node) {
      const cycle = [...findImportChains(filename, listDependencies).values()].find((chain) =>
        listDependencies(chain.at(-1)).includes(filename),
      );
      if (cycle)
        report({ node, message: `Import cycle: ${formatChain(cwd, [...cycle, filename])}` });
    },
  }),
};

/** The linted file is a web entry point, and the option matches the packages to keep out of it. */
const noEntryChunkPackage = {
  meta: { schema: [{ type: 'string' }] },
  create: ({ cwd, filename, options: [packagePattern], report }) => ({
    Program(node) {
      for (const [file, chain] of findImportChains(filename, listStaticWebDependencies)) {
        for (const { specifier, kind } of listImports(file)) {
          if (kind !== 'static' || !new RegExp(packagePattern).test(specifier)) continue;
          report({
            node,
            message: `The entry chunk loads "${specifier}": ${formatChain(cwd, chain)}`,
          });
        }
      }
    },
  }),
};

module.exports = { rules: { 'no-cycle': noCycle, 'no-entry-chunk-package': noEntryChunkPackage } };
