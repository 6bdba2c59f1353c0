/** Adds the settings of a store build, which .env.example lists, to app.json. */
module.exports = ({ config }) => ({
  ...config,
  android: { googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined, ...config.android },
  extra: {
    ...config.extra,
    legalUrls: {
      privacyPolicy: process.env.PRIVACY_POLICY_URL,
      termsOfUse: process.env.TERMS_OF_USE_URL,
    },
  },
  plugins: [
    ...config.plugins,
    // Without a scene manifest, an app that is built with the iOS 27 SDK closes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withAndroidBackupRules',
    './plugins/withMlKitModels',
  ],
});
