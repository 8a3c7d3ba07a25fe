const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.cacheVersion = `dev-api:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? ''}`;

module.exports = config;
