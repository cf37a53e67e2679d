import { randomInt } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { readSignInCode } from './apiServer';
import { pressButton } from './app';

/** All tests share one database, so each uses an account of its own. */
export function createEmail() {
  return `chief${randomInt(100_000)}@example.com`;
}

export async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send code');
}

export async function submitMailedCode(page: Page, email: string) {
  const codeInput = page.getByRole('textbox', { name: 'Sign-in code' });
  await expect(codeInput).toBeVisible();
  await codeInput.fill(await readSignInCode(email));
  await expect(codeInput).toBeHidden();
}

/** Completes the sign-in screen, which must be open. */
export async function signIn(page: Page, email: string) {
  await submitEmail(page, email);
  await submitMailedCode(page, email);
}

export async function createBackup(page: Page) {
  await pressButton(page, 'Back up');
  await expect(page.getByText(/villages? backed up/)).toBeVisible();
}
