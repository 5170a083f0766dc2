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

const oneWayZones = [
  { target: './core/src', from: ['./backend', './frontend'] },
  { target: './backend/src', from: './frontend' },
  { target: './frontend/src', from: './backend' },
  ...APP_LAYERS.slice(0, -1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(index + 1),
  })),
];

const forbid = (message, ...names) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    { paths: names.map((name) => ({ name, message, allowTypeImports: true })) },
  ],
});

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
    files: ['backend/src/**/*.{routes,service,validator}.ts', 'backend/src/middleware/**'],
    rules: forbid('Only repositories hold SQL.', 'kysely', 'pg', 'better-sqlite3'),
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
