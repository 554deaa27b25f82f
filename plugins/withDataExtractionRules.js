const fs = require('node:fs');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

function withRulesResource(config) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const fileName = `${RESOURCE_NAME}.xml`;
      fs.cpSync(
        path.join(__dirname, fileName),
        path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml', fileName),
      );
      return modConfig;
    },
  ]);
}

function withRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
}

/**
 * Excludes all data from cloud backups and includes the database in device-to-device transfers.
 * Android 11 and earlier ignore these rules; there, `allowBackup: false` in app.json disables both.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDataExtractionRules(config) {
  return withPlugins(config, [withRulesResource, withRulesAttribute]);
};
