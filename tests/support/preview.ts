import { test as baseTest, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { seedDemoAcademy, seedFirstStaff } from '../../dev/demo/seed';
import { DEMO_PROJECT_ID } from '../../dev/ports';
import { clearDatabase } from '../../dev/server/clearDatabase';
import { translators } from '../../src/locales/translators';
import type { TabName } from '../../src/navigation/types';
import { updateRecord } from './fixtures';

const SAFE_AREA_INSETS = { top: 47, bottom: 30 };

/** Drives the browser preview as a user. */
export class Preview {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
    private readonly variant: string,
  ) {}

  async signIn(fullName: string) {
    await this.page.goto('/');
    await this.pressButton(this.t('auth.signIn'));
    await this.page.getByRole('radio').first().waitFor();
    for (const searchBox of await this.page.getByRole('searchbox').all())
      await searchBox.fill(fullName);
    await this.page.getByRole('radio', { name: fullName }).click();
    await this.page.getByRole('tablist').or(this.page.getByRole('alert')).waitFor();
  }

  /** Presses the topmost button whose name is `name`, or the first one that matches a pattern. */
  async pressButton(name: string | RegExp) {
    const buttons = this.page.getByRole('button', { name, exact: true });
    await (typeof name === 'string' ? buttons.last() : buttons.first()).click();
  }

  async openTab(name: TabName) {
    await this.page.getByRole('tab', { name: this.t(`common.tabs.${name}`) }).click();
  }

  async waitForText(text: string | RegExp) {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async scrollDown(distance: number) {
    await this.page.mouse.move(160, 400);
    await this.page.mouse.wheel(0, distance);
  }

  /** Saves screenshots/<variant>/<name>.png once nothing is loading and the screen is at rest. */
  async captureScreen(name: string, { isLoading = false } = {}) {
    if (!isLoading) await expect(this.page.getByRole('progressbar')).toHaveCount(0);
    let previousImage = Buffer.alloc(0);
    await expect(async () => {
      const image = await this.page.screenshot({
        path: `screenshots/${this.variant}/${name}.png`,
        animations: 'disabled',
        style: '#notification-banner { display: none }',
      });
      const isAtRest = image.equals(previousImage);
      previousImage = image;
      expect(isAtRest).toBe(true);
    }).toPass({ intervals: [100], timeout: 20_000 });
  }
}

async function applyLongNames() {
  await updateRecord('modules', 'PIT2', {
    title: 'Pittura 2: linguaggi e tecniche della pittura contemporanea',
  });
  await updateRecord('rooms', 'aula-magna', { name: 'Aula Magna “Artemisia Gentileschi”' });
}

export const test = baseTest.extend<{ academy: 'demo' | 'empty'; t: TFunction; preview: Preview }>({
  academy: ['demo', { option: true }],
  t: ({ locale }, provide) => provide(translators[locale === 'it-IT' ? 'it' : 'en'].t),
  preview: async ({ academy, page, t }, provide, { project }) => {
    const variant = project.name.replace('screenshots-', '');
    await clearDatabase(DEMO_PROJECT_ID);
    await (academy === 'demo' ? seedDemoAcademy : seedFirstStaff)(Date.now());
    if (academy === 'demo' && variant === 'narrow') await applyLongNames();

    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: variant === 'narrow' ? { top: 20 } : SAFE_AREA_INSETS,
    });
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));

    await provide(new Preview(page, t, variant));
    expect(pageErrors).toEqual([]);
  },
});
