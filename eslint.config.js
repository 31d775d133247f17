const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const createLayerZone = (target, forbidden) => ({
  target: toPaths(target),
  from: toPaths(forbidden),
  message: 'Imports point from screens to components and hooks, to store, api, services, domain.',
});

const layerZones = [
  createLayerZone(['components', 'hooks'], ['screens']),
  createLayerZone(['store', 'api', 'services'], ['screens', 'components', 'hooks']),
  createLayerZone(['domain'], ['screens', 'components', 'hooks', 'store', 'services']),
];

const releaseZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './tests', './e2e'],
  message: 'Release code must not import development or test code.',
};

module.exports = defineConfig([
  globalIgnores(['server', 'src/api/generated', '**/dist', '**/.expo', 'playwright-report']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    linterOptions: { noInlineConfig: true },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // React Navigation's types are registered by declaration merging.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [releaseZone, ...layerZones] }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass a stand-in from dev/index.ts instead of branching.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-native*', 'expo*', '@/api/*'],
              allowTypeImports: true,
              message: 'Domain rules are pure: no React and no I/O.',
            },
          ],
        },
      ],
    },
  },
]);
