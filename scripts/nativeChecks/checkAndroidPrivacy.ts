import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { readAndroidManifest } from './support/androidProject';

const FIREBASE_AUTO_INIT_KEY = 'firebase_messaging_auto_init_enabled';
const BLOCKED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

export async function checkAndroidPrivacy(buildDirectory: string): Promise<void> {
  const androidManifest = await readAndroidManifest(buildDirectory);

  // Absence is insufficient: Gradle merges in the permissions of each library's manifest.
  const permissions = androidManifest.manifest['uses-permission'] ?? [];
  for (const name of BLOCKED_PERMISSIONS) {
    const permission = permissions.find((element) => element.$['android:name'] === name);
    assert.equal(permission?.$['tools:node'], 'remove', `${name} is not blocked.`);
  }

  assert.equal(
    AndroidConfig.Manifest.getMainApplicationMetaDataValue(androidManifest, FIREBASE_AUTO_INIT_KEY),
    'false',
    `${FIREBASE_AUTO_INIT_KEY} must be false.`,
  );
  assert.ok(
    !existsSync(path.join(buildDirectory, 'android/app/google-services.json')),
    'android.googleServicesFile must not be set.',
  );
}
