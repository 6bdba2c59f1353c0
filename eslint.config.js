const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');

/** Imports point one way: routes → features → runtime, components, db, api, services → domain. */
const FORBIDDEN_IMPORTS_BY_LAYER = {
  domain: ['app', 'features', 'runtime', 'components', 'db', 'api', 'services', 'theme', 'i18n'],
  api: ['app', 'features', 'runtime', 'components', 'db', 'services', 'theme', 'i18n'],
  db: ['app', 'features', 'runtime', 'components', 'services', 'theme', 'i18n'],
  services: ['app', 'features', 'runtime'],
  theme: ['app', 'features', 'runtime', 'components', 'db', 'api', 'services'],
  i18n: ['app', 'features', 'runtime', 'components', 'db', 'api', 'services'],
  components: ['app', 'features', 'db', 'api'],
  runtime: ['app', 'features', 'components'],
  features: ['app'],
  app: ['runtime', 'components', 'db', 'api', 'services', 'domain'],
};

const layerZones = Object.entries(FORBIDDEN_IMPORTS_BY_LAYER).map(([layer, forbiddenLayers]) => ({
  target: `./src/${layer}`,
  from: forbiddenLayers.map((name) => `./src/${name}`),
  message: 'Imports point one way; see docs/architecture.md.',
}));

/** Lowest first. A feature imports only from the tiers before its own. */
const FEATURE_TIERS = {
  foundation: ['analyst', 'forms', 'portfolio', 'sync'],
  catalog: ['catalog', 'leaderboard', 'notifications'],
  panels: ['completion', 'investor', 'offers', 'search'],
  records: ['achievements', 'minifigs', 'ownedItems', 'reports', 'wishlists'],
  workflows: ['backup', 'import', 'profitCheck', 'scanner', 'series', 'themes'],
  screens: [
    'collection',
    'discover',
    'insights',
    'itemDetail',
    'onboarding',
    'settings',
    'startup',
    'today',
  ],
};

const featureZones = readdirSync(`${__dirname}/src/features`).map((feature) => {
  const tiers = Object.values(FEATURE_TIERS);
  const tierIndex = tiers.findIndex((features) => features.includes(feature));
  // A feature that FEATURE_TIERS lacks may import no other feature.
  const lowerFeatures = tiers.slice(0, Math.max(tierIndex, 0)).flat();
  return {
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [feature, ...lowerFeatures].map((name) => `./${name}`),
    message: 'A feature imports only from lower tiers; see FEATURE_TIERS in eslint.config.js.',
  };
});

const PACKAGE_ROOT_IMPORTS = ['date-fns', 'lucide-react-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module: the package root bundles all of them.',
}));

const UNGUARDED_ROUTER_IMPORT = {
  name: 'expo-router',
  importNames: ['router', 'useRouter', 'Link'],
  message: 'Navigate with useGuardedRouter, which ignores a double tap.',
};

const BARE_FLASH_LIST_IMPORT = {
  name: '@shopify/flash-list',
  allowTypeImports: true,
  message: 'Render VirtualList: a bare FlashList can throw when its data shrinks.',
};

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
            ...featureZones,
            {
              target: './src/components',
              from: './src/runtime',
              except: ['./navigation'],
              message: 'Shared components take their data as props.',
            },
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
        ...PACKAGE_ROOT_IMPORTS,
        UNGUARDED_ROUTER_IMPORT,
        BARE_FLASH_LIST_IMPORT,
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
  {
    files: ['src/runtime/navigation/*.ts', 'src/components/ui/VirtualList.tsx'],
    rules: { 'no-restricted-imports': ['error', ...PACKAGE_ROOT_IMPORTS] },
  },
];
