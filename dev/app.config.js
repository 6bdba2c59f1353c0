const appConfig = require('../app.json');

// Expo resolves asset paths against the project root, which is dev/ here.
module.exports = JSON.parse(JSON.stringify(appConfig).replaceAll('"./assets/', '"../assets/'));
