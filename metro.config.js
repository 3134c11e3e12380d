const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// Metro inlines the server URL, so a cache from a build with another URL must not be reused.
config.cacheVersion = `${config.cacheVersion} ${process.env.EXPO_PUBLIC_SERVER_URL}`;

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
