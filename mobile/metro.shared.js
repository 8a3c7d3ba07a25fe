const { getDefaultConfig } = require('expo/metro-config');

/** `inlinedValue` is the `EXPO_PUBLIC_*` value that the project's bundles embed. */
function createMetroConfig(projectRoot, inlinedValue = '') {
  const config = getDefaultConfig(projectRoot);
  // The QR decoder ships with the app instead of loading from a CDN.
  config.resolver.assetExts.push('wasm');
  // A module is evaluated on first use, so that start-up runs only what Home needs.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  config.cacheVersion = `inlined:${inlinedValue}`;
  return config;
}

module.exports = { createMetroConfig };
