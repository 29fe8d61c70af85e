const fs = require('node:fs');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function createRulesXml() {
  const exclusions = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  return XML.format({
    'data-extraction-rules': { 'cloud-backup': [exclusions], 'device-transfer': [exclusions] },
  });
}

/**
 * Excludes all app data from cloud backup and device transfer. From Android 12 on,
 * `android.allowBackup: false` alone no longer stops a device transfer.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidBackupDisabled(config) {
  config = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      fs.mkdirSync(directory, { recursive: true });
      fs.writeFileSync(path.join(directory, `${RESOURCE_NAME}.xml`), createRulesXml());
      return modConfig;
    },
  ]);
};
