import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test } from '../preview';
import { TOURS } from '../tours';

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
        .map((element) => element.ariaLabel ?? element.textContent),
    );
}

// The preview fixture also fails each tour on a console message or a request that leaves localhost.
for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`finds no serious axe violation or target under 44 pt in the ${tourName} states`, async ({
    preview,
    page,
  }) => {
    test.slow();
    await runTour(preview, async (stateName) => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);

      expect.soft(await findSeriousViolations(page), stateName).toEqual([]);
      expect.soft(await findSmallTargets(page), stateName).toEqual([]);
    });
  });
}
