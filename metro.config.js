const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const { parseApiUrl } = tsx.require('./src/services/apiUrl.ts', __filename);

const config = getDefaultConfig(__dirname);

if (process.env.NODE_ENV === 'production') {
  // Fails the build of a bundle that would otherwise throw at launch.
  const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
  // The URL is inlined into cached transforms, so another URL needs another cache key.
  config.cacheVersion = apiUrl;
}

module.exports = config;
