import { expect, type Page } from '@playwright/test';
import { loadSampleVillages, openTab, pressButton, test, toggleDevSwitch } from '../support/app';
import { captureScreen, scrollContent } from '../support/screenshots';

async function selectView(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

async function submitClanTag(page: Page, tag: string) {
  await page.getByLabel('Clan tag').fill(tag);
  await pressButton(page, 'Follow clan');
}

async function followClan(page: Page, tag: string) {
  await pressButton(page, 'Follow a clan');
  await submitClanTag(page, tag);
  await pressButton(page, 'Dismiss message');
}

test('clans, wars and leagues', async ({ page }) => {
  await loadSampleVillages(page);
  await toggleDevSwitch(page, 'Go offline');
  await openTab(page, 'Clans');
  await captureScreen(page, 'clans-offline');
  await pressButton(page, /^Iron Lanterns/);
  await captureScreen(page, 'clan-war-offline');
  await toggleDevSwitch(page, 'Go offline');
  await captureScreen(page, 'clan-war');
  await page.getByRole('radio', { name: /To attack/ }).click();
  await scrollContent(page, 260);
  await captureScreen(page, 'clan-war-pending');
  await page.getByRole('radio', { name: /Open bases/ }).click();
  await captureScreen(page, 'clan-war-open-bases');
  await page.getByRole('radio', { name: 'Team' }).click();
  await pressButton(page, /Northwatch You/);
  await captureScreen(page, 'clan-war-member');
  await pressButton(page, 'Close');

  await selectView(page, 'Clan');
  await captureScreen(page, 'clan-details');
  await scrollContent(page, 380);
  await captureScreen(page, 'clan-members');
  await selectView(page, 'League');
  await captureScreen(page, 'clan-league');
  await scrollContent(page, 2000);
  await captureScreen(page, 'clan-league-standings');
  await pressButton(page, /^Round 2/);
  await captureScreen(page, 'clan-league-war');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await captureScreen(page, 'clans');
  await scrollContent(page, 2000);
  await captureScreen(page, 'clans-suggested');
  await pressButton(page, /^Ford Wardens/);
  await captureScreen(page, 'clan-war-preparation');
});

test('following clans, and their empty and failed states', async ({ page }) => {
  await pressButton(page, 'Continue as guest');
  await openTab(page, 'Clans');
  await captureScreen(page, 'clans-empty');
  await pressButton(page, 'Follow a clan');
  await captureScreen(page, 'clans-follow');
  await submitClanTag(page, '2pq8lyv9o');
  await expect(page.getByText(/No clan has the tag/)).toBeVisible();
  await captureScreen(page, 'clans-follow-error');
  await pressButton(page, 'Close');

  await followClan(page, '#V8P0CRU2');
  await followClan(page, '#QRC8V29R');
  await expect(page.getByText('Private war log')).toBeVisible();
  await captureScreen(page, 'clans-without-wars');
  await pressButton(page, /^Quiet Harbor/);
  await selectView(page, 'War');
  await captureScreen(page, 'clan-war-private');
  await selectView(page, 'League');
  await expect(page.getByText('Not in a league right now')).toBeVisible();
  await captureScreen(page, 'clan-league-none');
  await pressButton(page, 'Back');

  await pressButton(page, /^Sleepy Hollow/);
  await selectView(page, 'War');
  await captureScreen(page, 'clan-war-none');
  await page.route('**/league', async (route) => {
    await captureScreen(page, 'clan-loading');
    // The stand-in answers every request for #888 with a maintenance break.
    await route.continue({ url: route.request().url().replace('V8P0CRU2', '888') });
  });
  await selectView(page, 'League');
  await expect(page.getByText('The game is on a maintenance break')).toBeVisible();
  await captureScreen(page, 'clan-maintenance');
  await toggleDevSwitch(page, 'Go offline');
  await captureScreen(page, 'clan-offline-uncached');
});
