const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const LAYERS = [['app'], ['features'], ['components', 'api', 'services', 'stores'], ['theme', 'lib']];

/** A layer imports nothing from the layers before it, and nothing from dev/ or test/. */
const layerZones = LAYERS.flatMap((layer, index) =>
  layer.map((directory) => ({
    target: `./src/${directory}`,
    from: ['./dev', './test', ...LAYERS.slice(0, index).flatMap((names) => names.map((name) => `./src/${name}`))],
  })),
);

module.exports = defineConfig([
  globalIgnores(['server', 'android', 'ios', '**/dist', '**/.expo', 'test-results', '**/schema.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    // tsc makes the same checks, and these rules parse every imported package to make them.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./index.tsx', './src/App.tsx'], from: ['./dev', './test'] }] },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Hand a stand-in in from dev/ instead.' }],
      'no-console': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
