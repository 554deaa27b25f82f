import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

// Two generations of the largest import, as derived in plugins/withAsyncStorageLimit.js.
const MIN_DATABASE_LIMIT_MB = 800;

export function checkAndroidStorageLimit(buildDirectory: string): void {
  const properties = readFileSync(path.join(buildDirectory, 'android/gradle.properties'), 'utf8');
  const limitMb = properties.match(/^AsyncStorage_db_size_in_MB=(\d+)$/m)?.[1];
  assert.ok(
    Number(limitMb) >= MIN_DATABASE_LIMIT_MB,
    `AsyncStorage_db_size_in_MB=${limitMb}; expected at least ${MIN_DATABASE_LIMIT_MB}.`,
  );
}
