const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite's browser build is WebAssembly.
config.resolver.assetExts.push('wasm');

// A module runs when it is first used, so that launch does not pay for the editor, the map or the carousel.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
