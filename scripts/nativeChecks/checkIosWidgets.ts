import assert from 'node:assert/strict';

import { expo as appConfig } from '../../app.json';
import WIDGET_NAMES from '../../src/widgets/widgetNames.json';
import {
  APP_TARGET,
  listBuildPhaseFiles,
  readIosFile,
  readPlist,
  WIDGET_TARGET,
} from './support/iosProject';

const EXPECTED_FAMILIES = ['systemSmall', 'systemMedium', 'accessoryCircular', 'accessoryInline'];
const APP_GROUP = `group.${appConfig.ios.bundleIdentifier}`;
const WIDGET_FILE_NAME = `${WIDGET_NAMES.ios}.swift`;

function checkExtensionTarget(buildDirectory: string): void {
  const embeddedFiles = listBuildPhaseFiles(buildDirectory, APP_TARGET, 'PBXCopyFilesBuildPhase');
  assert.ok(embeddedFiles.includes(`${WIDGET_TARGET}.appex`), `${WIDGET_TARGET} is not embedded.`);

  const sourceFiles = listBuildPhaseFiles(buildDirectory, WIDGET_TARGET, 'PBXSourcesBuildPhase');
  assert.ok(sourceFiles.includes(WIDGET_FILE_NAME), `${WIDGET_FILE_NAME} is not compiled.`);
}

function checkFamilies(buildDirectory: string): void {
  const source = readIosFile(buildDirectory, WIDGET_TARGET, WIDGET_FILE_NAME);
  const families = source.match(/\.supportedFamilies\(\[(.*)\]\)/)?.[1]?.split(', ') ?? [];
  for (const family of EXPECTED_FAMILIES) {
    assert.ok(families.includes(`.${family}`), `supportedFamilies lacks ${family}.`);
  }
}

function checkAppGroup(buildDirectory: string): void {
  for (const target of [APP_TARGET, WIDGET_TARGET]) {
    const entitlements = readPlist(buildDirectory, target, `${target}.entitlements`);
    assert.deepEqual(
      entitlements['com.apple.security.application-groups'],
      [APP_GROUP],
      `The App Group entitlement of ${target} must be ${APP_GROUP}.`,
    );
    assert.equal(
      readPlist(buildDirectory, target, 'Info.plist').ExpoWidgetsAppGroupIdentifier,
      APP_GROUP,
      `ExpoWidgetsAppGroupIdentifier of ${target} must be ${APP_GROUP}.`,
    );
  }
}

export function checkIosWidgets(buildDirectory: string): void {
  checkExtensionTarget(buildDirectory);
  checkFamilies(buildDirectory);
  checkAppGroup(buildDirectory);
}
