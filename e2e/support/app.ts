import { expect, test as baseTest, type Page } from '@playwright/test';
import { API_PORT } from './apiServer';

/** Opens a fresh install before each test, and fails the test on an uncaught error in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.goto(`/?apiPort=${API_PORT}`);
    await expect(page.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

/** Presses the topmost match, which is the one in an open sheet or dialog. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function openTab(page: Page, name: string) {
  await page.getByLabel(`${name} tab`).click();
}

export async function openVillage(page: Page, name: string) {
  await openTab(page, 'Villages');
  await pressButton(page, new RegExp(`${name} #`));
}

export async function switchVillage(page: Page, name: string) {
  await pressButton(page, /^Switch village/);
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Runs a dev menu entry that restarts the app. */
export async function runDevAction(page: Page, name: string) {
  await pressButton(page, 'Dev menu');
  await page.getByRole('button', { name }).click();
  await expect(page.getByTestId('app').getByRole('heading').first()).toBeVisible({
    timeout: 120_000,
  });
}

export async function toggleDevSwitch(page: Page, name: string) {
  await pressButton(page, 'Dev menu');
  await page.getByRole('switch', { name }).click();
  await pressButton(page, 'Dev menu');
}

export function loadSampleVillages(page: Page) {
  return runDevAction(page, 'Load sample villages');
}

export async function copyText(page: Page, text: string) {
  await page.evaluate((value) => navigator.clipboard.writeText(value), text);
}
