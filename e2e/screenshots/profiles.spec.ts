import { expect, type Page } from '@playwright/test';
import {
  loadSampleVillages,
  openTab,
  openVillage,
  pressButton,
  switchVillage,
  test,
  toggleDevSwitch,
} from '../support/app';
import { captureScreen, scrollContent } from '../support/screenshots';

async function scrollToButton(page: Page, name: string) {
  await page
    .getByRole('button', { name })
    .evaluate((button) => button.scrollIntoView({ block: 'center' }));
}

test('profiles, achievements and data sources', async ({ page }) => {
  await loadSampleVillages(page);
  await openTab(page, 'Progress');
  await scrollToButton(page, 'Achievement log');
  await captureScreen(page, 'achievements-section');
  await pressButton(page, /^Achievement log/);
  await captureScreen(page, 'achievements-log');
  await page.getByRole('tab', { name: 'Pending' }).click();
  await captureScreen(page, 'achievements-pending');
  await toggleDevSwitch(page, 'Go offline');
  await page.getByRole('tab', { name: 'Done' }).click();
  await captureScreen(page, 'achievements-done-offline');
  await pressButton(page, 'Back');

  await switchVillage(page, 'Pinewick');
  await scrollToButton(page, 'Go online to load');
  await captureScreen(page, 'achievements-section-offline');
  await toggleDevSwitch(page, 'Go offline');
  await scrollToButton(page, 'Load achievements');
  await captureScreen(page, 'achievements-section-empty');
  await pressButton(page, 'Load achievements');
  await expect(page.getByText('Profile refreshed', { exact: true })).toBeVisible();
  await pressButton(page, /^Achievement log/);
  await expect(page.getByText('Profile refreshed')).toBeHidden();
  await captureScreen(page, 'achievements-log-empty');

  await openVillage(page, 'Emberhold');
  await scrollToButton(page, 'Open Ember Guard');
  await captureScreen(page, 'village-clan');
  await pressButton(page, 'Open Ember Guard');
  await expect(page.getByText('Level 27', { exact: true })).toBeVisible();

  await openTab(page, 'More');
  await pressButton(page, /^Data sources/);
  await captureScreen(page, 'data-sources');
  await scrollContent(page, 2000);
  await captureScreen(page, 'data-sources-clans');
  await pressButton(page, 'Clear 1 unfollowed clan');
  await captureScreen(page, 'data-sources-clear');
});

test('data sources of a new install, and About', async ({ page }) => {
  await pressButton(page, 'Continue as guest');
  await toggleDevSwitch(page, 'Go offline');
  await openTab(page, 'More');
  await pressButton(page, /^Data sources/);
  await captureScreen(page, 'data-sources-empty-offline');
  await pressButton(page, 'Back');
  await pressButton(page, 'About');
  await captureScreen(page, 'about');
  await scrollContent(page, 2000);
  await captureScreen(page, 'about-credits');
});
