import { expect } from '@playwright/test';
import {
  loadSampleVillages,
  openVillage,
  pressButton,
  test,
  toggleDevSwitch,
} from '../support/app';
import { captureScreen, scrollContent } from '../support/screenshots';

test('reminders', async ({ page }) => {
  await loadSampleVillages(page);
  await openVillage(page, 'Northwatch');
  await pressButton(page, 'Reminders');
  await captureScreen(page, 'reminders');
  await scrollContent(page, 450);
  await captureScreen(page, 'reminders-upcoming');
  await toggleDevSwitch(page, 'Fail to schedule');
  await page.getByRole('switch', { name: 'Builder Base free' }).click();
  await scrollContent(page, -900);
  await captureScreen(page, 'reminders-error');

  await pressButton(page, 'Dev menu');
  await expect(page.getByText('Northwatch: time to check in')).toBeVisible();
  await page.getByRole('switch', { name: 'Deny notification permission' }).click();
  await openVillage(page, 'Pinewick');
  await pressButton(page, 'Reminders');
  await captureScreen(page, 'reminders-empty');
  await page.getByRole('switch', { name: 'Lab free' }).click();
  await captureScreen(page, 'reminders-denied');
});
