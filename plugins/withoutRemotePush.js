const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

function withoutLiveActivities(config) {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });
}

function withoutFirebaseAutoInit(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return modConfig;
  });
}

/**
 * Disables the remote push support that expo-notifications and expo-widgets add unconditionally.
 * Mods run in reverse order, so app.json must list this plugin before theirs.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutRemotePush(config) {
  return withPlugins(config, [
    withoutPushEntitlement,
    withoutLiveActivities,
    withoutFirebaseAutoInit,
  ]);
};
