import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, includeIgnoreFile } from 'eslint/config';
import globals from 'globals';
import { fileURLToPath } from 'node:url';
import tseslint from 'typescript-eslint';
import { phoneRules } from './configs/eslint-phones.js';

/** Imports run one way: a package may use only those on earlier lines. */
const LAYERS = [
  ['records'],
  ['rules'],
  ['canvas', 'catalogue', 'backend-client'],
  ['device-store'],
  ['outbox'],
];

const layerRules = LAYERS.flatMap((layer, depth) =>
  layer.map((name) => {
    const allowed = LAYERS.slice(0, depth).flat();
    const patterns = [
      {
        group: ['@junk-journal/*', ...allowed.map((lower) => `!@junk-journal/${lower}`)],
        message: `${name} may import only: ${allowed.join(', ') || 'no other package'}.`,
      },
      {
        regex: '^(react|react-dom|react-native.*|expo.*|@expo/.*|zustand)$',
        message: 'Packages run without React or Expo.',
      },
      { regex: '\\.\\./(apps|packages)/', message: 'Import another package by its name.' },
    ];
    return { files: [`packages/${name}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
  }),
);

export default defineConfig(
  includeIgnoreFile(fileURLToPath(new URL('.gitignore', import.meta.url))),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    plugins: { 'import-x': importX },
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'apps/mobile/tsconfig.json' })],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  layerRules,
  phoneRules,
  { files: ['apps/{mobile,admin}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    // Metro and Jest read these as CommonJS.
    files: ['apps/mobile/**/*.js', 'apps/mobile/**/*.test.{ts,tsx}'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
