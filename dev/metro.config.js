const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// The virtual environment is large, and each image that Playwright writes would start a refresh.
const UNWATCHED_DIRECTORY_PATTERN = /(^|[\\/])(\.venv|screenshots|test-results)([\\/]|$)/;

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = [config.resolver.blockList, UNWATCHED_DIRECTORY_PATTERN].flat();
// In a browser, SQLite and the barcode decoder are WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
