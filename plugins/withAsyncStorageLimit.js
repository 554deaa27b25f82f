const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// The worst case is a 20 MB import of one-letter category names: each 2-byte entry is stored as a
// 39-byte id, and each of 50,000 rows adds about 150 bytes of JSON, for a total of about 400 MB.
// Two generations exist during an import. The limit reserves no disk space.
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
