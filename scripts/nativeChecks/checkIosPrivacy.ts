import assert from 'node:assert/strict';

import { APP_TARGET, listBuildPhaseFiles, readPlist, WIDGET_TARGET } from './support/iosProject';

const MANIFEST_FILE_NAME = 'PrivacyInfo.xcprivacy';
const EXPECTED_MANIFEST_VALUES = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
};

export function checkIosPrivacy(buildDirectory: string): void {
  const manifest = readPlist(buildDirectory, APP_TARGET, MANIFEST_FILE_NAME);
  for (const [key, expected] of Object.entries(EXPECTED_MANIFEST_VALUES)) {
    assert.deepEqual(manifest[key], expected, `${key} must be ${JSON.stringify(expected)}.`);
  }

  for (const target of [APP_TARGET, WIDGET_TARGET]) {
    const resources = listBuildPhaseFiles(buildDirectory, target, 'PBXResourcesBuildPhase');
    assert.ok(resources.includes(MANIFEST_FILE_NAME), `${target} lacks ${MANIFEST_FILE_NAME}.`);

    const entitlements = readPlist(buildDirectory, target, `${target}.entitlements`);
    assert.ok(!('aps-environment' in entitlements), `${target} declares aps-environment.`);

    for (const key of Object.keys(readPlist(buildDirectory, target, 'Info.plist'))) {
      assert.ok(!key.startsWith('NSSupportsLiveActivities'), `${target} declares ${key}.`);
    }
  }
}
