const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const testFiles = ['**/*.test.{ts,tsx}'];

/** Imports point one way. Each layer lists the layers that it must not import. */
const forbiddenLayers = {
  app: ['infrastructure'],
  features: ['app', 'infrastructure'],
  components: ['app', 'features', 'infrastructure'],
  application: ['app', 'features', 'components', 'infrastructure'],
  infrastructure: ['app', 'features'],
  content: ['app', 'features', 'components', 'application', 'infrastructure'],
  store: ['app', 'features', 'components', 'application', 'infrastructure'],
  'design-system': ['*'],
  models: ['*'],
};

const layerBoundaries = Object.entries(forbiddenLayers).map(([layer, forbidden]) => ({
  files: [`src/${layer}/**`],
  ignores: testFiles,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: ['lucide-react-native', 'date-fns'].map((name) => ({
          name,
          message: 'Import the single module: the index adds the whole library to the bundle.',
        })),
        patterns: [
          { group: ['@dev/**', '**/dev/**'], message: 'Shipped code must not import dev/.' },
          {
            group: forbidden.flatMap((name) => [`@/${name}`, `../**/${name}`]),
            message: `src/${layer} must not import this layer.`,
          },
        ],
      },
    ],
  },
}));

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'playwright-report/',
    'test-results/',
    'expo-env.d.ts',
    'src/models/api-schema.ts',
  ]),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,dev}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // The compiler already checks these, and the plugin would parse every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: testFiles,
    extends: [typescriptEslint.configs.disableTypeChecked],
  },
  {
    files: ['dev/simulator/control-page/static/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    // Playwright reads a fixture's dependencies from its first parameter, even if there are none.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  layerBoundaries,
]);
