import assert from 'node:assert/strict';

import { readAndroidApplication } from './support/androidProject';

// With predictive back, Android 13 to 15 skip onBackPressed, which BackHandler depends on.
export async function checkAndroidBackButton(buildDirectory: string): Promise<void> {
  const { $: attributes } = await readAndroidApplication(buildDirectory);
  assert.equal(
    attributes['android:enableOnBackInvokedCallback'],
    'false',
    'android:enableOnBackInvokedCallback must be false.',
  );
}
