const {version: runtimeVersion} = require('@babel/runtime/package.json');

module.exports = api => ({
  // With the version, modules share Babel's helpers instead of each inlining a copy.
  presets: [
    ['module:@react-native/babel-preset', {enableBabelRuntime: runtimeVersion}],
  ],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    // This plugin also inlines `process.env`, which Jest would cache across runs.
    ...(api.env('test')
      ? []
      : [['module:react-native-dotenv', {moduleName: '@env'}]]),
    'react-native-worklets/plugin',
  ],
});
