import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Each folder of core may import only those before it. */
const CORE_FOLDERS = ['utils', 'records', 'rules', 'report', 'business', 'help', 'sync'];
const SERVER_EDGES = ['routes', 'pages', 'middleware', 'seed', 'cli'];

const NO_IO = { regex: '^(node:|react|expo|@emw/)', message: 'core does no I/O.' };

const BROKEN_ON_PHONES = [
  ['react-native', 'Modal', 'On iOS it can stay behind and swallow touches. Use Sheet or Layer.'],
  ['react-native', 'KeyboardAvoidingView', 'LayerHost avoids the keyboard for the whole app.'],
  ['luxon', 'Info', 'On an iPhone outside US English, its names of days and months are null.'],
].map(([name, imported, message]) => ({ name, importNames: [imported], message }));

/** By the import's text alone, which costs nothing. oxlint looks for cycles. */
const mayNotImport = (files, above, ...others) => ({
  files: [files],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          ...above.map((folder) => ({
            regex: `^(@/components/|(\\.\\.?/)+)${folder}(/|$)`,
            message: `Imports run one way, and ${folder} is above this folder.`,
          })),
          ...others,
        ],
      },
    ],
  },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'data/', 'test-results/', 'playwright-report/']),
  { files: ['mobile/**'], extends: [expo] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    // The compiler checks imports, and knows the `@/` alias and the `.web.ts` siblings.
    files: ['mobile/**'],
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  {
    files: ['**/test/**', 'e2e/**', 'bench/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  mayNotImport('core/src/**', [], NO_IO),
  CORE_FOLDERS.map((folder, position) =>
    mayNotImport(`core/src/${folder}/**`, CORE_FOLDERS.slice(position + 1), NO_IO),
  ),
  mayNotImport('server/src/{database,models}/**', ['base', 'services', ...SERVER_EDGES]),
  mayNotImport('server/src/{dependencies.ts,base/**}', ['services', ...SERVER_EDGES]),
  mayNotImport('server/src/services/**', SERVER_EDGES),
  mayNotImport('mobile/components/ui/**', ['kit']),
  {
    files: ['mobile/{app,components,lib,stores}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: BROKEN_ON_PHONES }] },
  },
);
