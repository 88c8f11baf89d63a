const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const forbiddenImports = {
  dev: { regex: '(^|/)dev(/|$)', message: 'Only tests and benchmarks import dev/.' },
  backend: { regex: '(^|/)backend/', message: 'Call the backend through a callable.' },
  app: { regex: '(\\.\\./)+src/|^react|^expo', message: 'This layer does not import the app.' },
  node: { regex: '^node:', message: 'This layer runs on the phone.' },
  firebase: { regex: '^firebase', message: 'Only src/services and backend/ import Firebase.' },
  screens: { regex: '/screens/', message: 'Only navigation imports screens.' },
  views: {
    regex: '/(components|hooks|contexts|navigation)/',
    message: 'Services do not import the view layer.',
  },
};

function restrictImports(files, names) {
  const patterns = names.map((name) => forbiddenImports[name]);
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/lib/', '**/dist/', '**/.expo/', '.cache/', 'android/', 'ios/']),
  expoConfig,
  {
    // The compiler and the test runners resolve imports; these rules repeat that work slowly.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: [
      '**/*.test.{ts,tsx}',
      'tests/**/*.{ts,tsx}',
      'vitest.config.mts',
      'playwright.config.ts',
    ],
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['index.ts', 'src/**'], ['dev', 'backend', 'node', 'firebase']),
  restrictImports(
    ['src/{components,hooks,contexts}/**'],
    ['dev', 'backend', 'node', 'firebase', 'screens'],
  ),
  restrictImports(['src/services/**'], ['dev', 'backend', 'node', 'screens', 'views']),
  restrictImports(['backend/**'], ['dev']),
  restrictImports(['domain/**'], ['dev', 'backend', 'app', 'node', 'firebase']),
]);
