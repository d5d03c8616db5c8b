const reactNative = require('@react-native/eslint-config/flat');

const TOOLING = ['dev', 'test', 'bench'];
const SERVER_FEATURES = [
  'accounts',
  'listings',
  'places',
  'purchases',
  'reports',
  'search',
  'sheet',
  'tiles',
];

/** Imports run one way: `files` may not reach into `folders`. */
const keepOut = (files, folders) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {patterns: [{regex: `^(\\.\\./)+(${folders.join('|')})/`}]},
    ],
  },
});

module.exports = [
  {ignores: ['.lopin', 'android', 'ios/Pods', 'dev/preview/dist']},
  ...reactNative,
  {
    rules: {
      'react/react-in-jsx-scope': 'off',
      'no-void': ['error', {allowAsStatement: true}],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
    },
  },
  keepOut(['app/**'], [...TOOLING, 'server']),
  keepOut(['domain/**'], [...TOOLING, 'app', 'server']),
  keepOut(['server/**'], [...TOOLING, 'app']),
  keepOut(
    ['server/{atlas,sales,sources}/**'],
    [...TOOLING, 'app', ...SERVER_FEATURES],
  ),
  {
    files: ['index.js', 'App.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [{regex: `^\\./(${TOOLING.join('|')}|server)/`}]},
      ],
    },
  },
];
