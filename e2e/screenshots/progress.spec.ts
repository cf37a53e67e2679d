import { expect, type Page } from '@playwright/test';
import {
  loadSampleVillages,
  openTab,
  openVillage,
  pressButton,
  runDevAction,
  switchVillage,
  test,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { runWithStorageFault } from '../support/storageFaults';

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

test('progress', async ({ page }) => {
  await loadSampleVillages(page);
  await runWithStorageFault(page, 'delay', 'FROM dailyProgress', async () => {
    await openTab(page, 'Progress');
    await captureScreen(page, 'progress-loading');
  });
  await captureScreen(page, 'progress');
  await page.getByRole('radio', { name: '7d' }).click();
  await captureScreen(page, 'progress-week');
  await page.getByRole('img', { name: 'History chart' }).tap({ position: { x: 115, y: 50 } });
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'progress-day');
  await pressButton(page, 'Close');
  await runWithStorageFault(page, 'error', 'FROM dailyProgress', async () => {
    await page.getByRole('radio', { name: 'All' }).click();
    await captureScreen(page, 'progress-error');
  });
  await pressButton(page, 'Try again');
  await pressButton(page, /^Heroes, /);
  await captureScreen(page, 'progress-area');
  await pressButton(page, 'Close');
  await scrollToHeading(page, 'Closest goals');
  await captureScreen(page, 'progress-goals');
  await scrollToHeading(page, 'Achievements');
  await captureScreen(page, 'progress-achievements');
  await scrollToHeading(page, 'Snapshots');
  await captureScreen(page, 'progress-end');
  await page.getByRole('tab', { name: /^Builder Base,/ }).click();
  await captureScreen(page, 'progress-builder-base');
  await switchVillage(page, 'Emberhold');
  await page.getByRole('tab', { name: /^Builder Base,/ }).click();
  await captureScreen(page, 'progress-maxed');
});

test('share card', async ({ page }, testInfo) => {
  await loadSampleVillages(page);
  await openTab(page, 'Progress');
  await pressButton(page, 'Share progress');
  await captureScreen(page, 'progress-share');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share image');
  await (
    await download
  ).saveAs(`${testInfo.project.name.replace('-', '/')}/progress-shared-image.png`);
  await pressButton(page, 'Back');
  await switchVillage(page, 'Pinewick');
  await pressButton(page, 'Share progress');
  await page.getByRole('switch', { name: 'Show player tag' }).click();
  await captureScreen(page, 'progress-share-tag');
});

test('first day', async ({ page }) => {
  await pressButton(page, 'Continue as guest');
  await openTab(page, 'Progress');
  await captureScreen(page, 'progress-no-village');
  await pressButton(page, 'Add village by tag');
  await page.getByRole('textbox', { name: 'Player tag' }).fill('#2PP');
  await page
    .getByRole('textbox', { name: 'Name (optional)' })
    .fill('北境の砦と雪山の村の大きな城下');
  await pressButton(page, 'Save village');
  await pressButton(page, 'Dismiss message');
  await captureScreen(page, 'progress-no-data');
  await pressButton(page, 'Set up by hand');
  await pressButton(page, 'Set up village');
  await pressButton(page, 'Dismiss message');
  await captureScreen(page, 'progress-first-day');
  for (const [button, name] of [
    ['Share progress', 'progress-share-first-day'],
    ['All missions', 'missions-empty'],
    ['Compare backups', 'snapshots-empty'],
  ]) {
    await pressButton(page, button);
    await captureScreen(page, name);
    await pressButton(page, 'Back');
  }
});

test('inactive village', async ({ page }) => {
  await loadSampleVillages(page);
  await runDevAction(page, 'End the store subscription');
  await pressButton(page, 'Keep these active');
  await pressButton(page, 'Dismiss message');
  await openVillage(page, 'Little Ford');
  await pressButton(page, 'Reminders');
  await captureScreen(page, 'reminders-read-only');
  await openTab(page, 'Progress');
  await switchVillage(page, 'Little Ford');
  await captureScreen(page, 'progress-read-only');
  await pressButton(page, 'All missions');
  await captureScreen(page, 'missions-read-only');
  await pressButton(page, 'Back');
  await pressButton(page, 'Compare backups');
  await captureScreen(page, 'snapshots-read-only');
});

test('missions', async ({ page }) => {
  await loadSampleVillages(page);
  await openTab(page, 'Progress');
  await pressButton(page, 'All missions');
  await captureScreen(page, 'missions');
  await pressButton(page, /^Invest 200M Gold/);
  await captureScreen(page, 'missions-sheet');
  await pressButton(page, 'Delete mission');
  await captureScreen(page, 'missions-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');
  await pressButton(page, 'New mission');
  await captureScreen(page, 'missions-presets');
  await page.getByRole('tab', { name: 'Your own' }).click();
  await page.getByRole('textbox', { name: 'Target' }).fill('lots');
  await pressButton(page, 'Start mission');
  await captureScreen(page, 'missions-form-error');
});

test('snapshots', async ({ page }) => {
  await loadSampleVillages(page);
  await openTab(page, 'Progress');
  await runWithStorageFault(page, 'error', 'FROM snapshots', async () => {
    await pressButton(page, 'Compare backups');
    await captureScreen(page, 'snapshots-error');
  });
  await pressButton(page, 'Try again');
  await page.getByRole('checkbox').nth(3).click();
  await captureScreen(page, 'snapshots');
  await runWithStorageFault(page, 'delay', 'FROM snapshots', async () => {
    await pressButton(page, 'Compare with now');
    await captureScreen(page, 'snapshots-loading');
  });
  await captureScreen(page, 'snapshots-comparison');
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete older snapshots');
  await pressButton(page, 'Done');
  await captureScreen(page, 'snapshots-delete');
  await pressButton(page, 'Cancel');
  await page.getByRole('checkbox').nth(3).click();
  await pressButton(page, 'Take a snapshot');
  await pressButton(page, 'Dismiss message');
  await page.getByRole('checkbox', { name: 'Taken by you' }).click();
  await pressButton(page, 'Compare with now');
  await captureScreen(page, 'snapshots-no-differences');
});
