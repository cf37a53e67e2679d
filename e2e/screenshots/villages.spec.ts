import {
  loadSampleVillages,
  openTab,
  openVillage,
  pressButton,
  switchVillage,
  test,
} from '../support/app';
import { captureScreen, scrollContent } from '../support/screenshots';

test('first village by tag', async ({ page }) => {
  await captureScreen(page, 'onboarding');
  await pressButton(page, 'Continue as guest');
  await captureScreen(page, 'villages-empty');
  await pressButton(page, 'Add village by tag');
  await page.getByRole('textbox', { name: 'Player tag' }).fill('abc');
  await pressButton(page, 'Save village');
  await captureScreen(page, 'villages-add-error');
  await page.getByRole('textbox', { name: 'Player tag' }).fill('yy8 0pq');
  await page
    .getByRole('textbox', { name: 'Name (optional)' })
    .fill('北境の砦と雪山の村の大きな城下');
  await pressButton(page, 'Save village');
  await pressButton(page, 'Dismiss message');
  await pressButton(page, 'Add village');
  await page.getByRole('textbox', { name: 'Player tag' }).last().fill('#2PP');
  await pressButton(page, 'Save village');
  await captureScreen(page, 'villages-no-data');
  await pressButton(page, 'Dismiss message');
  await pressButton(page, 'Add village');
  await captureScreen(page, 'villages-limit');
  await pressButton(page, 'Not now');
  await openTab(page, 'Builders');
  await captureScreen(page, 'board-no-data');
  await switchVillage(page, 'All villages');
  await captureScreen(page, 'board-all-villages-empty');
  await openTab(page, 'Villages');
  await pressButton(page, /#2PP/);
  await captureScreen(page, 'village-no-data');
  await pressButton(page, 'Set up by hand');
  await captureScreen(page, 'village-manual-setup');
  await pressButton(page, 'Set up village');
  await page.getByRole('tab', { name: 'Builder Base' }).click();
  await captureScreen(page, 'village-no-builder-base');
});

test('village detail', async ({ page }) => {
  await loadSampleVillages(page);
  await openTab(page, 'Villages');
  await captureScreen(page, 'villages');
  await openVillage(page, 'Northwatch');
  await captureScreen(page, 'village');
  await scrollContent(page, 560);
  await captureScreen(page, 'village-scrolled');
  await pressButton(page, /^X-Bow, level/);
  await captureScreen(page, 'village-item');
  await pressButton(page, /^Edit Level/);
  await scrollContent(page, 300);
  await captureScreen(page, 'village-item-edit');
  await pressButton(page, 'Close');
  while (!(await page.getByRole('button', { name: /^Wall, level/ }).isVisible())) {
    await scrollContent(page, 700);
  }
  await pressButton(page, /^Wall, level/);
  await pressButton(page, /^Edit Level/);
  await scrollContent(page, 400);
  await captureScreen(page, 'village-walls');
  await pressButton(page, 'Close');
  await page.getByRole('tab', { name: 'Builder Base' }).click();
  await captureScreen(page, 'village-builder-base');
});

test('village options and priorities', async ({ page }) => {
  await loadSampleVillages(page);
  await openVillage(page, 'Mossgate');
  await pressButton(page, 'Village options');
  await captureScreen(page, 'village-menu');
  await pressButton(page, 'Rename');
  await captureScreen(page, 'village-rename');
  await pressButton(page, 'Close');
  for (const [option, name] of [
    ['Undo last import', 'village-undo-import'],
    ['Delete village', 'village-delete'],
  ]) {
    await pressButton(page, 'Village options');
    await pressButton(page, option);
    await captureScreen(page, name);
    await pressButton(page, 'Cancel');
  }
  await pressButton(page, 'Priorities');
  await pressButton(page, 'Increase Archer Queen priority');
  await captureScreen(page, 'village-priorities');
  await page.getByLabel('Search items').fill('zzz');
  await captureScreen(page, 'village-priorities-no-match');
});
