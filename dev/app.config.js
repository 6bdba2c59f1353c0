const appConfig = require('../app.json');

// Expo resolves asset paths against the project root, which is dev/ here.
const { expo } = JSON.parse(JSON.stringify(appConfig).replaceAll('"./assets/', '"../assets/'));

const legalUrls = {
  privacyPolicy: 'https://example.com/privacy',
  termsOfUse: 'https://example.com/terms',
};

module.exports = { expo: { ...expo, extra: { ...expo.extra, legalUrls } } };
