import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, renameSync } from 'node:fs';
import path from 'node:path';
import { createContext, runInContext, Script } from 'node:vm';

import { dependencies } from '../../package.json';
import type { ClockService } from '../../src/services/clock/clockService';
import { toLocalDateTime } from '../../src/utils/zonedTime';
import { renderIosWidget } from '../../src/widgets/ios/ios-widget-layout';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const BUILD_SCRIPT_PATH = 'node_modules/expo-widgets/scripts/build-bundle.mjs';
const BUNDLE_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/.cache/expo-widgets',
  `${dependencies['expo-widgets']}-${dependencies['@expo/ui']}.bundle`,
);

/** Runs the script of the extension's Xcode build phase. */
function buildBundle() {
  // Jest workers may build at the same time, so each writes its own file and renames it.
  const outputPath = `${BUNDLE_PATH}.${process.pid}`;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  execFileSync(process.execPath, [BUILD_SCRIPT_PATH, PROJECT_ROOT, '--bundle-output', outputPath], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  renameSync(outputPath, BUNDLE_PATH);
}

if (!existsSync(BUNDLE_PATH)) buildBundle();
const runtimeScript = new Script(readFileSync(BUNDLE_PATH, 'utf8'));

/** Returns a Date class whose present time and local zone are those of `clock`. */
function createDateClass(clock: ClockService) {
  function toWallClock(instant: Date) {
    const { date, time } = toLocalDateTime(instant.getTime(), clock.getTimeZone());
    return new Date(`${date}T${time}Z`);
  }

  return class extends Date {
    static now = () => clock.getNow();
    getFullYear = () => toWallClock(this).getUTCFullYear();
    getMonth = () => toWallClock(this).getUTCMonth();
    getDate = () => toWallClock(this).getUTCDate();
    getHours = () => toWallClock(this).getUTCHours();
    getMinutes = () => toWallClock(this).getUTCMinutes();
  };
}

/** Loads expo-widgets' runtime and the app's layout into a new context, as the extension does. */
export function loadIosWidgetRuntime(clock: ClockService) {
  const context = createContext({ Date: createDateClass(clock) });
  runtimeScript.runInContext(context);
  context.__expoWidgetLayout = runInContext(`(${renderIosWidget})`, context);
  return { render: context.__expoWidgetRender, handlePress: context.__expoWidgetHandlePress };
}
