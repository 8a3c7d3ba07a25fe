const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The QR decoder ships with the app instead of loading from a CDN.
config.resolver.assetExts.push('wasm');
// The address is inlined at build time, so it has to be part of the cache key.
config.cacheVersion = `api:${process.env.EXPO_PUBLIC_API_URL ?? ''}`;

module.exports = config;
