const APP_FILES = [
  './App.tsx',
  './index.js',
  './nativeApp.tsx',
  './components/**',
  './lib/**',
  './styles/**',
  './types/**',
];

/** Each entry lists directories and those that they must not import. */
const FORBIDDEN_DEPENDENCIES = [
  [
    [
      'App.tsx',
      'index.js',
      'nativeApp.tsx',
      'components',
      'lib',
      'styles',
      'types',
      'functions',
    ],
    ['dev', 'test'],
  ],
  [['App.tsx', 'components', 'lib', 'styles', 'types'], ['functions']],
  [
    ['functions'],
    ['lib/Apis', 'lib/Platform/Native', 'lib/Services', 'lib/Stores'],
  ],
  [['lib', 'styles'], ['components']],
  [['lib/Apis', 'lib/Helpers', 'lib/Platform', 'lib/Stores'], ['lib/Services']],
  [['lib/Apis', 'lib/Platform'], ['lib/Stores']],
  [
    ['lib/Domain'],
    [
      'lib/Apis',
      'lib/Helpers',
      'lib/Platform',
      'lib/Services',
      'lib/Stores',
      'styles',
    ],
  ],
  [
    ['components/Controls'],
    ['lib/Apis', 'lib/Services', 'lib/Stores', 'components/Hooks'],
  ],
  [
    [
      'App.tsx',
      'components',
      'lib/Apis',
      'lib/Helpers',
      'lib/Services',
      'lib/Stores',
    ],
    ['lib/Platform/Native'],
  ],
];

const RESTRICTED_MODULES = [
  {
    name: 'react-native',
    importNames: ['Alert', 'Modal'],
    message: 'Native modals do not stack on iOS. Use showDialog or Sheet.',
  },
  ...['@fortawesome/free-solid-svg-icons', 'react-native-calendars'].map(
    name => ({
      name,
      allowTypeImports: true,
      message: 'Metro does not tree-shake. Import the one file by its path.',
    }),
  ),
];

const FIREBASE_MODULES = {
  group: ['firebase/*'],
  message: 'Only lib/Apis imports firebase.',
};

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {paths: RESTRICTED_MODULES, patterns},
    ],
  };
}

/** Node and Chromium have these, so only a phone would reveal their use. */
const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_HERMES_GLOBALS = ['TextDecoder', 'structuredClone'];
const MISSING_HERMES_PROPERTIES = [
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map(property => ({object: 'Intl', property})),
  {object: 'AbortSignal', property: 'any'},
  {object: 'AbortSignal', property: 'timeout'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'crypto', property: 'randomUUID'},
  {object: 'crypto', property: 'subtle'},
  // luxon's toRelative, toRelativeCalendar and toHuman call the Intl classes above.
  ...[
    'formatRange',
    'throwIfAborted',
    'toHuman',
    'toRelative',
    'toRelativeCalendar',
    'toSorted',
  ].map(property => ({property})),
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['build/', '/android/', '/ios/'],
  env: {es2022: true},
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: FORBIDDEN_DEPENDENCIES.map(([target, from]) => ({target, from})),
      },
    ],
    'no-void': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
      },
    },
    {
      files: APP_FILES,
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        ...restrictImports(FIREBASE_MODULES),
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          {
            name: '__DEV__',
            message: 'Hand development behaviour in from dev/.',
          },
          ...MISSING_HERMES_GLOBALS.map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_HERMES_PROPERTIES.map(entry => ({
            ...entry,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'BinaryExpression[left.property.name="OS"][right.value="web"]',
            message:
              'Shipped code has no web branch. Hand a stand-in in from dev/.',
          },
        ],
      },
    },
    {
      files: ['./lib/Apis/**', './nativeApp.tsx', './types/**'],
      rules: restrictImports(),
    },
    {
      files: ['./lib/Domain/**'],
      rules: restrictImports(FIREBASE_MODULES, {
        group: ['react', 'react-*', '@react-*/*', 'firebase-*', 'node:*'],
        message: 'lib/Domain runs in the app and in the functions.',
      }),
    },
    {
      files: ['./dev/preview/**', './functions/src/pages/browser/**'],
      env: {browser: true},
    },
  ],
};
