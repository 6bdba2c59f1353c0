const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// The server's virtual environment holds tens of thousands of files that Metro need not watch.
config.resolver.blockList = [config.resolver.blockList, /(^|[\\/])\.venv([\\/]|$)/].flat();
// In a browser, SQLite and the barcode decoder are WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
