module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module:react-native-dotenv',
      {allowlist: ['LOPIN_API_URL', 'LOPIN_DEV_API_URL'], quiet: true},
    ],
    // zod ships `export * as`, which the preset leaves as it is.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
