const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const { hermesRules, importDirectionConfigs } = require('./scripts/lintRules');

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // Metro, Jest and knip already fail on an unresolved import, and these rules parse every
      // imported package.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['src/**', 'App.js', 'index.js'], ignores: ['**/__tests__/**'], rules: hermesRules },
  ...importDirectionConfigs,
  {
    files: ['**/__tests__/**', 'testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['*.config.js', '{benchmarks,dev,e2e,plugins,scripts}/**'],
    languageOptions: { globals: globals.node },
  },
]);
