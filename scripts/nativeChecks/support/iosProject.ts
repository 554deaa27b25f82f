import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

export const APP_TARGET = 'Unspent';
export const WIDGET_TARGET = 'ExpoWidgetsTarget';

type Reference = { value: string; comment: string };

export function readIosFile(buildDirectory: string, target: string, fileName: string): string {
  return readFileSync(path.join(buildDirectory, 'ios', target, fileName), 'utf8');
}

export function readPlist(
  buildDirectory: string,
  target: string,
  fileName: string,
): Record<string, unknown> {
  return plist.parse(readIosFile(buildDirectory, target, fileName));
}

/** Returns the names of the files in the `phaseType` build phases of `target`. */
export function listBuildPhaseFiles(
  buildDirectory: string,
  target: string,
  phaseType: 'PBXCopyFilesBuildPhase' | 'PBXResourcesBuildPhase' | 'PBXSourcesBuildPhase',
): string[] {
  const project = IOSConfig.XcodeUtils.getPbxproj(buildDirectory);
  const nativeTarget: { buildPhases: Reference[] } | null = project.pbxTargetByName(target);
  assert.ok(nativeTarget, `The Xcode project has no target ${target}.`);

  const phasesById: Record<string, { files: Reference[] }> =
    project.hash.project.objects[phaseType] ?? {};
  // A build file's comment has the form "<file name> in <phase name>".
  return nativeTarget.buildPhases
    .flatMap((phase) => phasesById[phase.value]?.files ?? [])
    .map((file) => file.comment.replace(/ in .*$/, ''));
}
