import { expect } from '@playwright/test';
import { createLatestExport } from '../../dev/samples/sampleExports';
import { SAMPLE_VILLAGES } from '../../dev/samples/sampleVillages';
import { copyText, pressButton, test, toggleDevSwitch } from '../support/app';

test.beforeEach(async ({ page }) => {
  await toggleDevSwitch(page, 'Go offline');
  await pressButton(page, 'Continue as guest');
  await copyText(page, createLatestExport(SAMPLE_VILLAGES[0], Date.now()));
  await pressButton(page, 'Paste export');
  await pressButton(page, 'Add village');
  await expect(page.getByText('Builders working')).toBeVisible();
});

test('the board of a pasted export is still there after a restart', async ({ page }) => {
  await page.reload();

  await expect(page.getByText('5/6')).toBeVisible();
  await expect(page.getByText('Builder 6 · up next')).toBeVisible();
});

test('the planner ranks first what the board shows as up next', async ({ page }) => {
  const startLabel = await page
    .getByRole('button', { name: /^Mark started: / })
    .getAttribute('aria-label');

  await page.getByRole('tab', { name: 'Planner' }).click();

  await expect(page.getByRole('button', { name: /^1 / })).toContainText(
    startLabel.replace('Mark started: ', ''),
  );
});
