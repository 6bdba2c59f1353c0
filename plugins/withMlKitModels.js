const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const META_DATA_NAME = 'com.google.mlkit.vision.DEPENDENCIES';

/**
 * Has Google Play download the text model at install; otherwise the first box scan fails. The entry
 * replaces that of expo-camera, so it repeats that library's `barcode_ui`.
 */
module.exports = function withMlKitModels(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, META_DATA_NAME);
    application['meta-data'] ??= [];
    application['meta-data'].push({
      $: {
        'android:name': META_DATA_NAME,
        'android:value': 'barcode_ui,ocr',
        'tools:replace': 'android:value',
      },
    });
    return modConfig;
  });
};
