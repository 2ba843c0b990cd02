const path = require('node:path');
const { createMetroConfig } = require('../scripts/createMetroConfig');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// The browser build of expo-sqlite is WebAssembly, and the demo map is an OpenStreetMap extract.
config.resolver.assetExts.push('wasm', 'pbf');

module.exports = config;
