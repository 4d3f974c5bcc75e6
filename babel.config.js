module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    // This plugin also inlines `process.env`, which Jest would cache across runs.
    ...(api.env('test')
      ? []
      : [['module:react-native-dotenv', {moduleName: '@env'}]]),
    'react-native-worklets/plugin',
  ],
});
