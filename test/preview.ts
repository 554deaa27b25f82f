import { readFile } from 'node:fs/promises';

import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

import type { ScenarioName } from '../dev/scenarios';

const PREVIEW_TIME = '2027-01-21T20:04:00Z';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Drives the browser preview as a user would. */
export class Preview {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  async open(scenario: ScenarioName, time = PREVIEW_TIME) {
    await this.page.clock.setSystemTime(time);
    await this.page.goto(`/?scenario=${scenario}`);
    await this.page.getByRole('heading').first().waitFor();
  }

  /** The last match is the one in the topmost sheet or dialog. */
  findByRole(role: Role, name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  findText(text: Name): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  async press(name: Name, role: Role = 'button') {
    await this.findByRole(role, name).click();
  }

  async fill(label: string, text: string) {
    await this.page.getByLabel(label, { exact: true }).fill(text);
  }

  async chooseFile(buttonName: Name, name: string, text: string) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.press(buttonName);
    await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
  }

  async downloadFile(buttonName: Name): Promise<string> {
    const download = this.page.waitForEvent('download');
    await this.press(buttonName);
    return readFile(await (await download).path(), 'utf8');
  }

  async dragBy(locator: Locator, deltaX: number, deltaY: number) {
    await locator.hover();
    const { x, y } = await locator.evaluate((element) => {
      const box = element.getBoundingClientRect();
      return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    });
    await this.page.mouse.down();
    // A press registers after a short delay, as it does for a finger.
    await this.page.waitForTimeout(150);
    await this.page.mouse.move(x + deltaX, y + deltaY, { steps: 25 });
    await this.page.mouse.up();
  }

  async openPanel() {
    await this.page.evaluate(() => (window.location.hash = 'panel'));
  }

  /** Picks options of one group in the control panel, in order. */
  async setControl(group: string, ...options: string[]) {
    await this.openPanel();
    for (const option of options) {
      await this.findByRole('radiogroup', group)
        .getByRole('radio', { name: option, exact: true })
        .click();
    }
    await this.press('Hide panel');
  }
}

/** Fails a test that logs a console error or warning, or that sends a request off localhost. */
export const test = baseTest.extend<{ preview: Preview }>({
  preview: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    page.on('request', (request) => {
      if (!/^(data:|blob:|http:\/\/127\.0\.0\.1:)/.test(request.url()))
        problems.push(`Request to ${request.url()}`);
    });

    await runTest(new Preview(page));

    expect(problems).toEqual([]);
  },
});
