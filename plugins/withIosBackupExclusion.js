const {
  CodeGenerator,
  withAppDelegate,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

// The App Group's UserDefaults hold the widget snapshot and the answers that are not yet imported.
// The flag is set on their directory, because rewriting a file can reset that file's own flag.
const APP_GROUP_EXCLUSION_SWIFT = `\
    if let groupIdentifier = Bundle.main.object(forInfoDictionaryKey: "ExpoWidgetsAppGroupIdentifier") as? String,
      let containerURL = FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: groupIdentifier) {
      var preferencesURL = containerURL.appendingPathComponent("Library/Preferences", isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      do {
        try FileManager.default.createDirectory(at: preferencesURL, withIntermediateDirectories: true)
        try preferencesURL.setResourceValues(resourceValues)
      } catch {
        NSLog("Failed to set isExcludedFromBackup on the App Group: %@", error.localizedDescription)
      }
    }`;

function withAsyncStorageExclusion(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return modConfig;
  });
}

function withAppGroupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'app-group-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: APP_GROUP_EXCLUSION_SWIFT,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
}

/**
 * Excludes both locations of user data from iCloud backups.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withIosBackupExclusion(config) {
  return withPlugins(config, [withAsyncStorageExclusion, withAppGroupExclusion]);
};
