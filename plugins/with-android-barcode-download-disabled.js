const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const META_DATA_NAME = 'com.google.mlkit.vision.DEPENDENCIES';

/**
 * Removes the entry of expo-camera's manifest that makes Google Play download a barcode scanner
 * with the app. `barcodeScannerEnabled: false` leaves it in place.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidBarcodeDownloadDisabled(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, META_DATA_NAME);
    application['meta-data'] = [
      ...(application['meta-data'] ?? []),
      { $: { 'android:name': META_DATA_NAME, 'tools:node': 'remove' } },
    ];
    return modConfig;
  });
};
