const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The preview's SQLite is a WebAssembly module.
config.resolver.assetExts.push('wasm');

module.exports = config;
