import { loadSampleVillages, pressButton, switchVillage, test } from '../support/app';
import { captureScreen, scrollContent } from '../support/screenshots';

test.beforeEach(({ page }) => loadSampleVillages(page));

test('board', async ({ page }) => {
  await captureScreen(page, 'board');
  await pressButton(page, /Builders working/);
  await captureScreen(page, 'board-boosts');
  await pressButton(page, 'Close');
  await pressButton(page, /Builder 2/);
  await captureScreen(page, 'board-job');
  await pressButton(page, 'Edit finish time');
  await captureScreen(page, 'board-job-edit');
  await pressButton(page, 'Close');
  await switchVillage(page, 'Emberhold');
  await captureScreen(page, 'board-suggestions');
  await switchVillage(page, 'Little Ford');
  await captureScreen(page, 'board-free-builders');
  await scrollContent(page, 2000);
  await captureScreen(page, 'board-finished');
  await pressButton(page, /^Switch village/);
  await captureScreen(page, 'board-switcher');
  await pressButton(page, /^All villages/);
  await captureScreen(page, 'board-all-villages');
});

test('planner', async ({ page }) => {
  await page.getByRole('tab', { name: 'Planner' }).click();
  await captureScreen(page, 'planner');
  await switchVillage(page, 'Pinewick');
  for (let step = 0; step < 5; step++) {
    await scrollContent(page, 4000);
  }
  await captureScreen(page, 'planner-locked');
  await switchVillage(page, 'Emberhold');
  await page.getByRole('radio', { name: /^Lab/ }).click();
  await captureScreen(page, 'planner-maxed');
  await switchVillage(page, 'Little Ford');
  await page.getByRole('radio', { name: /^Pets/ }).click();
  await captureScreen(page, 'planner-not-open');
});

test('schedule', async ({ page }) => {
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await pressButton(page, /maxed by/);
  await page.getByRole('tab', { name: 'Check-ins' }).click();
  await pressButton(page, 'Dismiss message');
  await captureScreen(page, 'schedule-settings');
  await pressButton(page, 'Back');
  await captureScreen(page, 'schedule');
  await page
    .getByRole('button', { name: /^Planned:/ })
    .first()
    .click();
  await captureScreen(page, 'schedule-planned');
  await pressButton(page, 'Close');
  await switchVillage(page, 'Pinewick');
  await pressButton(page, 'Next week');
  await captureScreen(page, 'schedule-short-upgrades');
  await pressButton(page, /^Builder 1, this week/);
  await captureScreen(page, 'schedule-lane');
  await pressButton(page, 'Close');
  await page.getByRole('heading', { name: 'Blocked' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'schedule-blocked');
});
