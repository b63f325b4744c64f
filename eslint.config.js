const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'redux',
  'domain',
  'services',
  'theme',
  'i18n',
];
// Likewise, a directory may import only the siblings after it. None may import an unlisted one.
const COMPONENT_DIRECTORIES = [
  'app',
  'email',
  'files',
  'forms',
  'season',
  'results',
  'scores',
  'rows',
  'pickers',
  'scaffold',
  'hooks',
  'ui',
];
const UI_DIRECTORIES = [
  'dialogs',
  'fields',
  'lists',
  'layout',
  'controls',
  'text',
  'icons',
  'hooks',
];
const APP_PATHS = ['./src', './App.js', './index.js'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

const buildDirectoryZones = (parentPath, directories) =>
  directories.map((directory, index) => ({
    target: `${parentPath}/${directory}`,
    from: parentPath,
    except: directories.slice(index),
    message: `Imports in ${parentPath} run in one direction: ${directories.join(' > ')}.`,
  }));

const UI_MESSAGE = 'A base component receives data through props: no store, domain or services.';
const HERMES_MESSAGE = 'Node supports this API but Hermes does not.';
const UNSUPPORTED_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'toRelative' },
  { property: 'toRelativeCalendar' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/'] },
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'sort-imports': ['error', { ignoreCase: true, ignoreDeclarationSort: true }],
      'import/order': [
        'error',
        { 'newlines-between': 'never', alphabetize: { order: 'asc', caseInsensitive: true } },
      ],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...buildDirectoryZones('./src/components', COMPONENT_DIRECTORIES),
            ...buildDirectoryZones('./src/components/ui', UI_DIRECTORIES),
            {
              target: './src/components/ui',
              from: ['./src/redux', './src/domain', './src/services'],
              message: UI_MESSAGE,
            },
            { target: APP_PATHS, from: ['./dev', './test', './bench'] },
            {
              target: ['./App.js', './src/!(services)/**', './src/services/*.js'],
              from: './src/services/device',
              message: 'Only the root index.js imports the device services.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    rules: {
      // React Compiler silently skips a function that breaks one of these.
      'react-hooks/capitalized-calls': 'error',
      'react-hooks/hooks': 'error',
      'react-hooks/invariant': 'error',
      'react-hooks/rule-suppression': 'error',
      'react-hooks/syntax': 'error',
      'react-hooks/todo': 'error',
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
        { property: 'localeCompare', message: 'Use compareText, which reuses one Collator.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression > SpreadElement[argument.name!="args"]',
          message: 'Spreading a large array into arguments overflows the Hermes stack.',
        },
        {
          selector: 'CallExpression[callee.name=/^use(Memo|Callback)$/]',
          message: 'React Compiler memoizes values and functions.',
        },
        {
          selector:
            'Property[key.name=/^(margin|padding|gap$|rowGap$|columnGap$)/]:matches([value.value>1], [value.argument.value>1])',
          message: 'Take margins, padding and gaps from SPACING.',
        },
        {
          selector: 'Property[key.name="fontWeight"][value.value!="normal"]',
          message: 'Each weight is a separate font family on Android. Set fontFamily.',
        },
      ],
    },
  },
  {
    files: ['src/components/ui/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['react-redux', '@reduxjs/*'], message: UI_MESSAGE }] },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@reduxjs/*'] }],
    },
  },
  {
    files: [
      '*.config.js',
      'plugins/**',
      'dev/*.config.js',
      'dev/scripts/**',
      'test/**',
      'bench/**',
    ],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], ignores: ['test/e2e/**'], languageOptions: { globals: globals.jest } },
]);
