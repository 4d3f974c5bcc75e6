const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {createHash} = require('node:crypto');
const {existsSync, readFileSync} = require('node:fs');
const path = require('node:path');

function readSettingsFile(fileName) {
  const filePath = path.join(__dirname, fileName);
  return existsSync(filePath) ? readFileSync(filePath, 'utf8') : '';
}

/** Metro's cache key covers neither Babel's options nor the `@env` settings that it inlines. */
function hashSettings() {
  const names = [
    ...readSettingsFile('sample.env').match(/^\w+(?==)/gm),
    'EMULATOR_HOST',
    'COUNTALONG_PORT_OFFSET',
  ];
  return createHash('sha256')
    .update(readSettingsFile('.env'))
    .update(readSettingsFile('babel.config.js'))
    .update(JSON.stringify(names.map(name => process.env[name])))
    .digest('hex');
}

const rootPattern = __dirname.replace(/\W/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion: hashSettings(),
  resolver: {
    blockList: new RegExp(
      `^${rootPattern}/(build|functions/build|\\.emulator-data)(/|$)`,
    ),
  },
});
