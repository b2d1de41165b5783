import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'e2e/**'];
const phoneCode = ['packages/*/src/**', 'apps/mobile/src/**'];

const onHermes = 'Hermes lacks this.';
const forbidImports = (group, message) => ({ 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] });

export default defineConfig(
  globalIgnores(['**/dist', '**/test-results', '**/playwright-report', 'apps/mobile/android', 'apps/mobile/ios']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'simple-import-sort': importSort },
    languageOptions: { globals: globals.node },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      'no-duplicate-imports': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/src/**/*.{ts,tsx}'],
    ignores: [...tests, '**/*.d.ts'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-exports': ['error', { restrictDefaultExports: { direct: true } }],
    },
  },
  {
    files: phoneCode,
    ignores: [...tests, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder', 'crypto', 'WebAssembly', 'Buffer'].map((name) => ({
          name,
          message: onHermes,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: onHermes })),
      ],
    },
  },
  {
    files: ['packages/*/src/**'],
    ignores: [...tests, '**/testing/hermes.ts'],
    rules: forbidImports(
      [
        'node:*',
        'react',
        'react-*',
        '**/apps/**',
        ...['cli', 'server', 'mobile'].map((app) => `@school-timetable/${app}`),
      ],
      'Packages run everywhere: no Node, React or app imports.',
    ),
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/src/{app,usecases,repositories}/**'],
    ignores: tests,
    rules: forbidImports(['**/infrastructures/**'], 'Depend on the interface; main.tsx wires the implementation.'),
  },
);
