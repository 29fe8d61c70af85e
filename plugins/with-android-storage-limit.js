const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** 200,000 Finds of 330 bytes are 66 MB. The limit reserves no space. */
const STORAGE_LIMIT_MB = 256;

/**
 * Raises AsyncStorage's total limit on Android from its default of 6 MB.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidStorageLimit(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB),
    );
    return modConfig;
  });
};
