const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { hermesRules } = require('./config/hermesRules');
const { importZones } = require('./config/importZones');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'coverage', 'test-results', 'playwright-report']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'max-lines': ['error', 300],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-nested-ternary': 'error',
      // Data files load on first use through `require`; `import()` would fetch on the web.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.json$'] }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // TypeScript checks these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'api/**/*.ts'],
    ignores: TEST_FILES,
    rules: { ...hermesRules, 'no-console': 'error' },
  },
  {
    files: ['src/{planning,reference,model}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo(-|/|$)|zustand|@tanstack|node:)',
              message: 'Pure layers must not depend on React, storage or the network.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Pure layers take the current date as an argument.',
        },
      ],
    },
  },
]);
