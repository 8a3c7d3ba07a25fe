const { createMetroConfig } = require('../mobile/metro.shared');

module.exports = createMetroConfig(__dirname, process.env.EXPO_PUBLIC_DEV_API_PORT);
