import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

// Each folder may import only from those before it.
const APP_LAYERS = [
  'config',
  'locales',
  'content',
  'theme',
  'api',
  'storage',
  'store',
  'services',
  'hooks',
  'components',
  'screens',
  'navigation',
].map((folder) => `./frontend/src/${folder}`);

// The same for the server's modules. One that is not listed may import no other.
const MODULE_ORDER = [
  'rows',
  'progress',
  'days',
  'changes',
  'instances',
  'notes',
  'children',
  'tasks',
  'restDays',
  'rewards',
  'points',
  'goals',
  'sync',
  'accounts',
  'families',
  'privacy',
  'live',
];
const MODULES = './backend/src/modules';

const moduleZones = readdirSync(new URL(MODULES, import.meta.url)).map((name) => ({
  target: `${MODULES}/${name}`,
  from: MODULES,
  except: [name, ...MODULE_ORDER.filter((_, index) => index < MODULE_ORDER.indexOf(name))],
  message: 'A module may import only those before it in MODULE_ORDER.',
}));

const oneWayZones = [
  { target: './core/src', from: ['./backend', './frontend'] },
  { target: './backend/src', from: './frontend' },
  { target: './frontend/src', from: './backend' },
  ...APP_LAYERS.slice(0, -1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(index + 1),
  })),
  ...moduleZones,
  {
    target: ['config', 'database', 'http', 'utils', 'context.ts', 'publisher.ts'].map(
      (name) => `./backend/src/${name}`,
    ),
    from: MODULES,
  },
];

const forbid = (message, ...names) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    { paths: names.map((name) => ({ name, message, allowTypeImports: true })) },
  ],
});

const NO_SQL = 'Only repositories and database/ hold SQL.';
const QUERY_METHODS = [
  'selectFrom',
  'insertInto',
  'updateTable',
  'deleteFrom',
  'execute',
  'executeQuery',
  'executeTakeFirst',
  'executeTakeFirstOrThrow',
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'playwright-report']),
  js.configs.recommended,
  expo,
  tseslint.configs.recommended,
  {
    rules: {
      // The type check covers these, and they are slow.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // The build writes these.
      'import/no-unresolved': ['error', { ignore: ['/webFonts/'] }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['{core,backend,frontend}/src/**/*.{ts,tsx}', 'frontend/App.tsx'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: oneWayZones }],
    },
  },
  {
    files: ['backend/src/**/*.ts'],
    ignores: ['backend/src/database/**', '**/*.repository.ts'],
    rules: {
      ...forbid(NO_SQL, 'kysely', 'pg', 'better-sqlite3'),
      // A query on the `db` that a service is handed needs no import.
      'no-restricted-properties': [
        'error',
        ...QUERY_METHODS.map((property) => ({ property, message: NO_SQL })),
      ],
    },
  },
  {
    files: ['frontend/src/**/*.{ts,tsx}'],
    ignores: ['frontend/src/api/**'],
    rules: forbid('Only api/ speaks HTTP.', 'axios'),
  },
  {
    files: ['frontend/src/**/*.{ts,tsx}'],
    ignores: ['frontend/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Every colour is a token in theme/.',
        },
      ],
    },
  },
  {
    files: ['**/test/**', 'e2e/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
);
