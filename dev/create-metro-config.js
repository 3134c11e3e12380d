const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.resolve(__dirname, '..');
// Files that are written while the app runs would each trigger a refresh.
const OUTPUT_PATTERN = /[\\/](screenshots|test-results|\.photos)([\\/]|$)/;

/** Returns the configuration of a dev entry point, whose Expo project is in `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
    const config = getDefaultConfig(projectRoot);
    config.watchFolders = [repositoryRoot];
    config.resolver.blockList = [config.resolver.blockList, OUTPUT_PATTERN].flat();
    // expo-sqlite loads SQLite as WebAssembly in the browser preview.
    config.resolver.assetExts.push('wasm');
    return withNativeWind(config, {
        input: path.join(repositoryRoot, 'global.css'),
        inlineRem: 16,
    });
};
