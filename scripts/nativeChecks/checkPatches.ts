import assert from 'node:assert/strict';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { findFiles, runCommand } from './support/repository';

const PATCHED_PACKAGES = ['expo-widgets', 'react-native-android-widget'] as const;

export function checkPatches(): void {
  const patchPaths = findFiles('patches', ['.patch']);

  const fileNames = patchPaths.map((patchPath) => path.basename(patchPath));
  for (const packageName of PATCHED_PACKAGES) {
    const expectedFileName = `${packageName}+${dependencies[packageName]}.patch`;
    assert.ok(fileNames.includes(expectedFileName), `patches/${expectedFileName} is missing.`);
  }

  // A patch can be reversed only if node_modules contains it. `--check` writes nothing.
  runCommand('git', ['apply', '--reverse', '--check', ...patchPaths]);
}
