import {
  loadSampleVillages,
  openTab,
  openVillage,
  pressButton,
  runDevAction,
  test,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { runWithStorageFault } from '../support/storageFaults';

test.beforeEach(({ page }) => loadSampleVillages(page));

test('storage failures', async ({ page }) => {
  await runWithStorageFault(page, 'error', 'INSERT INTO timers', async () => {
    await pressButton(page, /^Mark started/);
    await captureScreen(page, 'board-write-failed');
  });
  await pressButton(page, 'Dismiss message');
  await openTab(page, 'Progress');
  await page.getByRole('button', { name: /^Achievement log/ }).scrollIntoViewIfNeeded();
  await runWithStorageFault(page, 'delay', 'FROM achievements', async () => {
    await pressButton(page, /^Achievement log/);
    await captureScreen(page, 'achievements-loading');
  });
  await pressButton(page, 'Back');
  await runWithStorageFault(page, 'error', 'FROM achievements', async () => {
    await pressButton(page, /^Achievement log/);
    await captureScreen(page, 'achievements-error');
  });
  await runWithStorageFault(page, 'error', 'FROM villages', async () => {
    await runDevAction(page, 'Skip a day');
    await captureScreen(page, 'startup-failed');
  });
});

test('read-only village', async ({ page }) => {
  await runDevAction(page, 'End the store subscription');
  await pressButton(page, 'Keep these active');
  await pressButton(page, 'Dismiss message');
  await openTab(page, 'Villages');
  await captureScreen(page, 'villages-inactive');
  await openVillage(page, 'Little Ford');
  await captureScreen(page, 'village-read-only');
  await pressButton(page, 'Open the board');
  await captureScreen(page, 'board-read-only');
});
