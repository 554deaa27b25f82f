import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';

import { expo as appConfig } from '../../app.json';
import WIDGET_NAMES from '../../src/widgets/widgetNames.json';
import { getAndroidSourcePath, readAndroidApplication } from './support/androidProject';

const PACKAGE_NAME = appConfig.android.package;
const EXPECTED_ACTIONS = [
  'android.appwidget.action.APPWIDGET_UPDATE',
  `${PACKAGE_NAME}.WIDGET_CLICK`,
];

export async function checkAndroidWidgets(buildDirectory: string): Promise<void> {
  const { receiver: receivers = [] } = await readAndroidApplication(buildDirectory);

  for (const name of Object.values(WIDGET_NAMES.android)) {
    const receiver = receivers.find((element) => element.$['android:name'] === `.widget.${name}`);
    assert.ok(receiver, `The manifest has no receiver ${name}.`);

    const actions = (receiver['intent-filter'] ?? [])
      .flatMap((intentFilter) => intentFilter.action ?? [])
      .map((action) => action.$['android:name']);
    for (const action of EXPECTED_ACTIONS) {
      assert.ok(actions.includes(action), `Receiver ${name} does not handle ${action}.`);
    }

    const classPath = `java/${PACKAGE_NAME.replaceAll('.', '/')}/widget/${name}.java`;
    const providerPath = `res/xml/widgetprovider_${name.toLowerCase()}.xml`;
    for (const filePath of [classPath, providerPath]) {
      assert.ok(
        existsSync(getAndroidSourcePath(buildDirectory, filePath)),
        `${filePath} is missing.`,
      );
    }
  }
}
