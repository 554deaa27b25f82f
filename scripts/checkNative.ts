// Verifies the generated native projects and the production bundles without a native SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidBackButton } from './nativeChecks/checkAndroidBackButton';
import { checkAndroidBackup } from './nativeChecks/checkAndroidBackup';
import { checkAndroidPrivacy } from './nativeChecks/checkAndroidPrivacy';
import { checkAndroidStorageLimit } from './nativeChecks/checkAndroidStorageLimit';
import { checkAndroidWidgets } from './nativeChecks/checkAndroidWidgets';
import { checkAutolinking } from './nativeChecks/checkAutolinking';
import { checkBundleSizes } from './nativeChecks/checkBundleSizes';
import { checkBundleSources } from './nativeChecks/checkBundleSources';
import { checkIosBackup } from './nativeChecks/checkIosBackup';
import { checkIosPrivacy } from './nativeChecks/checkIosPrivacy';
import { checkIosWidgets } from './nativeChecks/checkIosWidgets';
import { checkNativeSyntax } from './nativeChecks/checkNativeSyntax';
import { checkPatches } from './nativeChecks/checkPatches';
import { exportBundles, prebuildProjects } from './nativeChecks/support/nativeBuild';

/** Throws if the repository or the output in `buildDirectory` violates its requirement. */
type NativeCheck = (buildDirectory: string) => void | Promise<void>;

const NATIVE_CHECKS: Record<string, NativeCheck> = {
  'Bundles exclude dev/ and test/': checkBundleSources,
  'Bundles are within the bytecode limit': checkBundleSizes,
  'iOS declares no push, tracking or data collection': checkIosPrivacy,
  'iOS excludes user data from backups': checkIosBackup,
  'iOS embeds the widget extension': checkIosWidgets,
  'Android declares no push or unused permission': checkAndroidPrivacy,
  'Android allows device transfer and no cloud backup': checkAndroidBackup,
  'Android registers the widget receivers': checkAndroidWidgets,
  'Android raises the AsyncStorage limit': checkAndroidStorageLimit,
  'Android delivers the back button to BackHandler': checkAndroidBackButton,
  'Local modules autolink': checkAutolinking,
  'Swift and Kotlin sources parse': checkNativeSyntax,
  'Patches are applied': checkPatches,
};

function reportFailure(title: string, error: unknown): void {
  console.error(`FAIL ${title}\n${String(error)}`);
  process.exitCode = 1;
}

async function runChecks(buildDirectory: string): Promise<void> {
  for (const [title, runCheck] of Object.entries(NATIVE_CHECKS)) {
    try {
      await runCheck(buildDirectory);
      console.log(`PASS ${title}`);
    } catch (error) {
      reportFailure(title, error);
    }
  }
}

async function checkNative(): Promise<void> {
  const buildDirectory = mkdtempSync(path.join(tmpdir(), 'unspent-native-'));
  try {
    console.log('Generating the iOS and Android projects');
    prebuildProjects(buildDirectory);
    console.log('Exporting the production bundles');
    exportBundles(buildDirectory);
    await runChecks(buildDirectory);
  } catch (error) {
    reportFailure('Prebuild and export', error);
  } finally {
    rmSync(buildDirectory, { recursive: true });
  }
}

void checkNative();
