const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

function forbidImports(directory, forbiddenDirectories) {
  const group = [...forbiddenDirectories, 'dev', 'test'].map((name) => `@/${name}/*`);
  return {
    files: [`${directory}/**`],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server/.venv', 'types/api.ts']),
  expoConfig,
  {
    rules: {
      // React Native has no HTML entities to confuse with apostrophes.
      'react/no-unescaped-entities': 'off',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts?(x)'],
    rules: {
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    // These files run in Node, where Metro does not inline environment variables.
    files: ['dev/*.mjs', 'e2e/**'],
    rules: {
      'expo/no-env-var-destructuring': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  { files: ['dev/index.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Imports point one way: screens, components, hooks, services, utilities.
  forbidImports('app', []),
  forbidImports('navigation', []),
  forbidImports('components', ['app']),
  forbidImports('context', ['app', 'components']),
  forbidImports('hooks', ['app', 'components']),
  forbidImports('services', ['app', 'components', 'context', 'hooks']),
  forbidImports('utils', ['app', 'components', 'context', 'hooks']),
]);
