const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const TARGET_NAME = 'ExpoWidgetsTarget';

/**
 * Adds the app's privacy manifest to the widget extension. The extension reads UserDefaults, so the
 * App Store requires a manifest in its bundle too. Mods run in reverse order, so app.json must list
 * this plugin before withWidgets.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withWidgetPrivacyManifest(config) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const targetUuid = project.findTargetKey(TARGET_NAME);
    if (!targetUuid) {
      throw new Error(`Target ${TARGET_NAME} is missing: list withWidgets after this plugin.`);
    }

    if (!project.buildPhase('Resources', targetUuid)) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    }
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      groupName: TARGET_NAME,
      filepath: `../${modConfig.modRequest.projectName}/PrivacyInfo.xcprivacy`,
      isBuildFile: true,
    });
    return modConfig;
  });
};
