const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const { parseApiUrl } = tsx.require('./src/services/apiUrl.ts', __filename);

// Fails the build of a bundle that would otherwise throw at launch.
if (process.env.NODE_ENV === 'production') parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

module.exports = getDefaultConfig(__dirname);
