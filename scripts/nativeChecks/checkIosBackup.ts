import assert from 'node:assert/strict';

import { APP_TARGET, readIosFile, readPlist } from './support/iosProject';

export function checkIosBackup(buildDirectory: string): void {
  const infoPlist = readPlist(buildDirectory, APP_TARGET, 'Info.plist');
  assert.equal(
    infoPlist.RCTAsyncStorageExcludeFromBackup,
    true,
    'RCTAsyncStorageExcludeFromBackup must be true.',
  );

  assert.match(
    readIosFile(buildDirectory, APP_TARGET, 'AppDelegate.swift'),
    /isExcludedFromBackup = true/,
    'AppDelegate.swift must set isExcludedFromBackup on the App Group.',
  );
}
