import { test } from '../preview';
import { SCREEN_FLOWS } from '../flows';

const ANIMATION_DURATION_MS = 900;
const TALL_PHONE_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };

for (const [flowName, runFlow] of Object.entries(SCREEN_FLOWS)) {
  test(`captures the ${flowName} states`, async ({ preview, page, viewport, colorScheme }) => {
    test.slow();
    const insets = viewport?.width === 320 ? SMALL_PHONE_INSETS : TALL_PHONE_INSETS;
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await runFlow(preview, async (stateName) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: `screenshots/${viewport?.width}-${colorScheme}/${flowName}-${stateName}.png`,
      });
    });
  });
}
