const { createMetroConfig } = require('./metro.shared');

module.exports = createMetroConfig(__dirname, process.env.EXPO_PUBLIC_API_URL);
