const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');
const importGraph = require('./scripts/lint/importGraphPlugin');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**'];
const APP_FILES = ['src/**/*.{ts,tsx}', 'App*.tsx', 'index.ts', 'startApp*.ts'];

/** Within src, each directory imports only itself and the ones after it. */
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'launch',
  'services',
  'i18n',
  'theme',
  'services/storage',
];

const IMPORT_BOUNDARIES = [
  {
    target: ['./src', './domain', './functions', './index.ts', './startApp*.ts', './App*.tsx'],
    from: ['./dev', './test', './bench', './scripts'],
    message: 'Production code must not import development or test code.',
  },
  { target: './scripts', from: ['./dev', './test', './bench'] },
  { target: './dev', from: ['./test', './bench'] },
  { target: './domain', from: ['./src', './functions'] },
  { target: './functions', from: './src' },
  { target: './src', from: './functions' },
  ...APP_LAYERS.map((layer, index) => ({
    target: `./src/${layer}`,
    from: './src',
    except: APP_LAYERS.slice(index),
    message: `Imports point one way: ${APP_LAYERS.join(' → ')}.`,
  })),
];

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i]',
  message: 'Use a color token from src/theme.',
};

const DATA_ACCESS = {
  selector: [
    "ImportDeclaration[importKind='value'][source.value=/services.(firebase.|session.staffRequests)/]",
    'CallExpression[callee.name=/^useLive(Query|Document)$/] ObjectExpression > Property[key.name=/^(path|where|orderBy)$/]',
  ].join(', '),
  message: "Operations, queries and paths belong in the resource's module under src/services.",
};

const APP_SYNTAX_RESTRICTIONS = [
  {
    selector: 'JSXText[value=/[A-Za-z]/]',
    message: 'User-visible text belongs in the catalogs under src/i18n/locales.',
  },
  {
    selector:
      'JSXAttribute[name.name=/^(accessibilityHint|accessibilityLabel|aria-label|description|label|message|placeholder|subtitle|title)$/] > Literal[value=/[A-Za-z]/]',
    message: 'User-visible text belongs in the catalogs under src/i18n/locales.',
  },
  {
    selector:
      'ObjectExpression > Property[key.name=/^(left|right|(margin|padding)(Left|Right)|border(Top|Bottom)?(Left|Right)(Color|Radius|Width))$/]',
    message: 'Use start and end, which follow the writing direction.',
  },
  {
    selector:
      'ExportNamedDeclaration > VariableDeclaration > VariableDeclarator > CallExpression[callee.name=/^create(Store)?$/]',
    message: 'Keep the store private, and export it as a ReadonlyStore beside named actions.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '.cache',
    '.data',
    '**/.expo',
    '**/dist',
    'android',
    'ios',
    'test-results',
    'functions/models',
  ]),
  expoConfig,
  {
    // TypeScript already checks these, and they are the slowest rules of the run.
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: {
      parserOptions: { project: 'tsconfig.test.json', tsconfigRootDir: __dirname },
    },
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommendedTypeChecked.map((c) => c.rules)),
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf|wav|mp3|m4a)$'] }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: [...APP_FILES, '{dev,domain,functions,scripts}/**/*.ts'],
    ignores: TEST_FILES,
    plugins: { 'import-graph': importGraph },
    rules: {
      'import-graph/no-cycle': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: IMPORT_BOUNDARIES.flatMap(({ target, ...zone }) =>
            [target].flat().map((singleTarget) => ({ ...zone, target: singleTarget })),
          ),
        },
      ],
    },
  },
  {
    // The site's entry sends an emergency before the screens' packages have downloaded.
    files: ['index.ts'],
    rules: {
      'import-graph/no-entry-chunk-package': [
        'error',
        '^(expo|i18next|react$|zod|firebase/(auth|firestore|functions))',
      ],
    },
  },
  {
    // A patient's screens. These packages load later, through `import()`.
    files: ['App.tsx'],
    rules: {
      'import-graph/no-entry-chunk-package': [
        'error',
        '^(zod|@react-navigation/|react-native-(screens|gesture-handler)|firebase/(auth|firestore|functions))',
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: [...TEST_FILES, 'src/services/firebase/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?firebase',
              allowTypeImports: true,
              message: 'Only src/services/firebase imports the Firebase SDK.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(node:|@?firebase|@?react|expo)',
              message: 'The domain layer is shared by app and server, and performs no I/O.',
            },
          ],
        },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', COLOR_LITERAL, ...APP_SYNTAX_RESTRICTIONS] },
  },
  {
    files: ['src/{navigation,screens,components,hooks}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/hooks/useLiveData.ts'],
    rules: {
      'no-restricted-syntax': ['error', COLOR_LITERAL, DATA_ACCESS, ...APP_SYNTAX_RESTRICTIONS],
    },
  },
  {
    files: ['src/theme/**/*.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', ...APP_SYNTAX_RESTRICTIONS] },
  },
  {
    files: [...APP_FILES, 'domain/**/*.ts'],
    ignores: [...TEST_FILES, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...[
          'Audio',
          'Notification',
          'document',
          'history',
          'localStorage',
          'location',
          'navigator',
          'sessionStorage',
          'window',
        ].map((name) => ({ name, message: 'Browser APIs belong in a .web file.' })),
      ],
    },
  },
  {
    // Jest's matchers and mock factories are typed as `any`.
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
    },
  },
  {
    // Playwright passes fixtures a function that it names `use`, and requires a destructured argument.
    files: ['test/**', 'bench/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
