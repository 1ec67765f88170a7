import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Keeps a workspace from importing the named others, by package name or by relative path. */
const mayNotImport = (workspaces, paths = []) => ({
  'no-restricted-imports': [
    'error',
    {
      paths,
      patterns: [
        {
          regex: `^(@nightjar/|(\\.\\./)+)(${workspaces.join('|')})(/|$)`,
          message: 'This import crosses a workspace boundary; see docs/architecture.md.',
        },
      ],
    },
  ],
});
const tooling = ['dev', 'test', 'bench'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results', '**/playwright-report']),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  { files: ['domain/**'], rules: mayNotImport(['client', 'server', ...tooling]) },
  { files: ['server/**'], rules: mayNotImport(['client', ...tooling]) },
  {
    files: ['client/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      ...mayNotImport(['server', ...tooling]),
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['client/components/**'],
    rules: mayNotImport(
      ['server', ...tooling],
      [
        { name: 'axios', message: 'Screens reach the server through a query hook.' },
        { name: 'react-native', importNames: ['Alert'], message: 'Alert is silent in a browser.' },
      ],
    ),
  },
  {
    files: ['**/*.{js,cjs,mjs}', '**/*.{test,test-data}.{ts,tsx}', 'test/**'],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
