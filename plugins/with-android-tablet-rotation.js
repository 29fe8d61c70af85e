const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const UNLOCK_ROTATION_SOURCE = `    if (resources.configuration.smallestScreenWidthDp >= 600) {
      requestedOrientation = android.content.pm.ActivityInfo.SCREEN_ORIENTATION_FULL_USER
    }`;

/**
 * Lets Android tablets rotate. The manifest has one orientation for all screen sizes, and only
 * Android 16 and later ignore it on tablets.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidTabletRotation(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: UNLOCK_ROTATION_SOURCE,
      tag: 'tablet-rotation',
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
