/** Bundles the browser preview. Its only mapping is the renderer: react-native to react-native-web. */
const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

module.exports = mergeConfig(phoneConfig, {
  // The preview reads no `@env` setting.
  cacheVersion: '1.0',
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: {getModulesRunBeforeMainModule: () => []},
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  reporter: {update() {}},
});
