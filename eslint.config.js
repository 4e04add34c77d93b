const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { configs: typescriptConfigs } = require('typescript-eslint');

const SOURCE_FILES = ['index.ts', '{src,dev,plugins,scripts}/**/*.{ts,tsx}'];
const FRAMEWORK_PACKAGES = ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*'];

/** The layers that each layer of src/ must not import. */
const FORBIDDEN_LAYERS = {
  app: ['platform'],
  components: ['app', 'platform'],
  stores: ['app', 'components', 'platform'],
  constants: ['app', 'components', 'stores', 'platform'],
  platform: ['app', 'components', 'stores'],
  core: ['app', 'components', 'stores', 'constants', 'platform'],
};

function createLayerConfig([layer, forbiddenLayers]) {
  const patterns = [
    { group: forbiddenLayers.map((name) => `@/${name}/*`), message: 'See docs/architecture.md.' },
    { regex: '^(\\.\\./)+(dev|test|bench)/', message: 'src/ must build without that directory.' },
    {
      regex: '^lucide-react-native$',
      allowTypeImports: true,
      message: 'Import each icon by its path.',
    },
    { regex: '^date-fns$', message: 'Import each function by its path.' },
    ...(layer === 'core'
      ? [{ group: FRAMEWORK_PACKAGES, message: 'core/ is plain TypeScript.' }]
      : []),
  ];
  return {
    files: [`src/${layer}/**/*.{ts,tsx}`],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'android',
    'ios',
    'public/generated',
    'dev/public',
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      // Playwright requires the pattern on a fixture that has no dependencies.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These parse every imported package to find what tsc and the test runners report anyway.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: SOURCE_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      ...Object.assign({}, ...typescriptConfigs.recommendedTypeChecked.map(({ rules }) => rules)),
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // React Navigation's global route types need both.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
        ].map((restriction) => ({ ...restriction, message: 'Hermes lacks it.' })),
      ],
    },
  },
  ...Object.entries(FORBIDDEN_LAYERS).map(createLayerConfig),
]);
