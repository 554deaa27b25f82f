const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// One import adds at most 50 MB of JSON, a backup holds at most 64 MB, and two generations exist
// while either is written. The limit reserves no disk space.
const DATABASE_LIMIT_MB = 1024;

/**
 * Raises the size limit of AsyncStorage's Android database from its default of 6 MB.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAsyncStorageLimit(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_LIMIT_MB),
    );
    return modConfig;
  });
};
