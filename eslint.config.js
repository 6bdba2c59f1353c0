const expoConfig = require('eslint-config-expo/flat');

/** Imports point one way: routes → features → runtime, components, db, api, services → domain. */
const FORBIDDEN_IMPORTS_BY_LAYER = {
  domain: ['app', 'features', 'runtime', 'components', 'db', 'api', 'services', 'theme', 'i18n'],
  api: ['app', 'features', 'runtime', 'components', 'db', 'services', 'theme', 'i18n'],
  db: ['app', 'features', 'runtime', 'components', 'services', 'theme', 'i18n'],
  services: ['app', 'features', 'runtime'],
  theme: ['app', 'features', 'runtime', 'components', 'db', 'api', 'services'],
  i18n: ['app', 'features', 'runtime', 'components', 'db', 'api', 'services'],
  components: ['app', 'features', 'runtime', 'db', 'api'],
  runtime: ['app', 'features', 'components'],
  features: ['app'],
  app: ['runtime', 'components', 'db', 'api', 'services', 'domain'],
};

const layerZones = Object.entries(FORBIDDEN_IMPORTS_BY_LAYER).map(([layer, forbiddenLayers]) => ({
  target: `./src/${layer}`,
  from: forbiddenLayers.map((name) => `./src/${name}`),
  message: 'Imports point one way; see docs/architecture.md.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this API on every platform.';

module.exports = [
  { ignores: ['**/dist', '**/.expo', 'server', 'src/api/schema.d.ts', '**/expo-env.d.ts'] },
  ...expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      // TypeScript reports these without parsing each dependency a second time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'src/**/*.ts', 'src/**/*.tsx'],
    ignores: ['**/*.test.ts', '**/*.test.tsx'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./src', './index.ts'],
              from: ['./dev', './test', './e2e', './bench'],
              message: 'The dev entry point hands stand-ins in; production code imports none.',
            },
            {
              target: './src/features/*/components/**',
              from: './src/db/**',
              message: 'Components read through a hook and write through a service.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand development behaviour in from dev/index.ts.' },
        { name: 'crypto', message: HERMES_MESSAGE },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: ['date-fns', 'lucide-react-native'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import the single module: the package root bundles all of them.',
          })),
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: HERMES_MESSAGE,
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'src/ has no browser branch; hand the stand-in in from dev/index.ts.',
        },
      ],
    },
  },
];
