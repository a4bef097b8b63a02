const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// Imports point down this list.
const LAYERS = ['screens', 'components', 'context', 'services', 'engine'];
const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
}));

module.exports = defineConfig([
  globalIgnores(['dist', 'bench/dist', '.expo', 'android', 'ios', 'test-results', 'coverage']),
  expo,
  {
    rules: {
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { zones: upwardImports }],
    },
  },
  {
    files: ['engine/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*'] }],
      'no-restricted-globals': ['error', 'Date', 'setTimeout', 'setInterval', 'performance'],
    },
  },
  {
    files: ['tests/**', 'bench/**', 'scripts/**', 'plugins/**', '*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
