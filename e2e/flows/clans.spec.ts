import { expect } from '@playwright/test';
import { openTab, pressButton, test, toggleDevSwitch } from '../support/app';

test('a clan followed through the server keeps its war offline after a restart', async ({
  page,
}) => {
  await pressButton(page, 'Continue as guest');
  await openTab(page, 'Clans');
  await pressButton(page, 'Follow a clan');
  await page.getByLabel('Clan tag').fill('2gq8r2yp');
  await pressButton(page, 'Follow clan');
  await expect(page.getByText('vs Red Tundra')).toBeVisible();

  await page.reload();
  await toggleDevSwitch(page, 'Go offline');
  await openTab(page, 'Clans');

  await expect(page.getByText(/Needs connection. Last updated/)).toBeVisible();
  await expect(page.getByText('vs Red Tundra')).toBeVisible();
});
