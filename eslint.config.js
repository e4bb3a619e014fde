const reactNativeConfig = require('@react-native/eslint-config/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const DEVELOPMENT_CODE = {
  regex: '(^|/)(dev|test)/',
  message: 'Shipped code must not import dev/ or test/.',
};
const APP_CODE = { regex: '(^|/)src/', message: 'libs/ must not import src/.' };
const ADAPTERS = {
  regex: '\\./(src/)?services/',
  message: 'Only index.js imports src/services.',
};
const DEVICE_LIBRARIES = {
  regex:
    '^(@notifee/|@react-native-async-storage/|@react-native-community/datetimepicker|expo-(audio|document-picker|file-system|keep-awake|splash-screen)|react-native-(nitro|geolocation|compass|haptic|permissions|localize))',
  message: 'Only src/services imports device libraries.',
};
const UPPER_LAYERS = {
  regex: '\\./(redux|components)(/|$)',
  message: 'This layer must not import libs/redux or libs/components.',
};
const IMPURE_CODE = {
  regex:
    '^(react|expo)|\\./(database|content|platform|localization|styles)(/|$)',
  message: 'libs/core imports neither React nor another layer.',
};

const restrictImports = (files, patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [DEVELOPMENT_CODE, ...patterns] },
    ],
  },
});

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'build/',
      '**/.expo/',
      'libs/content/generated/',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    rules: {
      'react/react-in-jsx-scope': 'off',
      // Colours come from the theme at run time, so they cannot be in a static style sheet.
      'react-native/no-inline-styles': 'off',
    },
  },
  {
    files: ['index.js', 'App.tsx', 'src/**', 'libs/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'EventSource',
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { jest: 'readonly' } } },
  restrictImports(['index.js', 'src/services/**'], []),
  restrictImports(
    ['App.tsx', 'src/{navigation,screens,shell}/**'],
    [ADAPTERS, DEVICE_LIBRARIES],
  ),
  restrictImports(['libs/**'], [APP_CODE, DEVICE_LIBRARIES]),
  restrictImports(
    ['libs/{database,content,platform,notifications}/**'],
    [APP_CODE, DEVICE_LIBRARIES, UPPER_LAYERS],
  ),
  restrictImports(
    ['libs/core/**'],
    [APP_CODE, DEVICE_LIBRARIES, UPPER_LAYERS, IMPURE_CODE],
  ),
];
