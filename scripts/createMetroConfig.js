// Metro calls Promise.withResolvers, which Node 20 lacks.
require('promise.withresolvers/auto');

const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro configuration that the production entry and the dev entry share. */
function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, '../src/global.css'),
    configPath: path.join(projectRoot, 'tailwind.config.js'),
    // NativeWind's default of 14 would make native sizes 12.5% smaller than the design values.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
