import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test } from '../preview';
import { SCREEN_FLOWS } from '../flows';

const TRANSITION_DURATION_MS = 600;

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function findSmallTargets(page: Page) {
  return page
    .locator('[role=button], [role=radio], [role=checkbox], [role=tab]')
    .evaluateAll((elements: HTMLElement[]) =>
      elements
        .filter(
          ({ offsetWidth, offsetHeight }) =>
            offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 44,
        )
        .map((element) => `target under 44 pt: ${element.ariaLabel ?? element.textContent}`),
    );
}

// The preview fixture also fails each flow on a console message or a request that leaves localhost.
for (const [flowName, runFlow] of Object.entries(SCREEN_FLOWS)) {
  test(`finds no accessibility violation in the ${flowName} states`, async ({ preview, page }) => {
    test.slow();
    await runFlow(preview, async (stateName) => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);

      const violations = [
        ...(await findSeriousViolations(page)),
        ...(await findSmallTargets(page)),
      ];
      expect.soft(violations, stateName).toEqual([]);
    });
  });
}
