import { expect } from '@playwright/test';
import {
  createBackup,
  createEmail,
  signIn,
  submitEmail,
  submitMailedCode,
} from '../support/account';
import { loadSampleVillages, openTab, pressButton, runDevAction, test } from '../support/app';

const DAY_MS = 86_400_000;

/** Backs up from the More tab and returns the uploaded villages with their snapshot bodies. */
async function uploadVillages(page) {
  const pendingUpload = page.waitForRequest(
    (request) => request.method() === 'POST' && request.url().endsWith('/backups'),
  );
  await createBackup(page);
  return (await pendingUpload).postDataJSON().data.villages.map(({ village, snapshots }) => ({
    village,
    snapshotBodies: snapshots.map(({ body }) => body),
  }));
}

test('check 10: a backup returns villages and snapshots after a reinstall', async ({ page }) => {
  const email = createEmail();
  await loadSampleVillages(page);
  await openTab(page, 'More');
  await pressButton(page, /^Not signed in/);
  await signIn(page, email);
  const expectedVillages = await uploadVillages(page);

  await runDevAction(page, 'Reinstall');
  await pressButton(page, 'Sign in');
  await signIn(page, email);
  await pressButton(page, 'Restore latest backup');
  await pressButton(page, 'Restore backup');

  await expect(page.getByRole('button', { name: /Northwatch #/ })).toBeVisible();
  await openTab(page, 'More');
  expect(await uploadVillages(page)).toEqual(expectedVillages);
});

test('check 11: the trial raises the limit to 20 for 14 days', async ({ page }) => {
  await pressButton(page, 'Sign in');
  await signIn(page, createEmail());
  await openTab(page, 'More');
  const pendingResponse = page.waitForResponse('**/plan/trial');

  await pressButton(page, 'Start free trial');

  await expect(page.getByText('Premium trial · 0 of 20 villages')).toBeVisible();
  const { trialEndsAt } = await (await pendingResponse).json();
  expect((trialEndsAt - Date.now()) / DAY_MS).toBeCloseTo(14, 2);
});

test('the mailed code still works after a wrong one', async ({ page }) => {
  const email = createEmail();
  await pressButton(page, 'Sign in');
  await submitEmail(page, email);
  await page.getByRole('textbox', { name: 'Sign-in code' }).pressSequentially('000000');
  await expect(page.getByText('That code is not right. 4 tries left.')).toBeVisible();

  await submitMailedCode(page, email);

  await expect(page.getByRole('heading', { name: 'Villages', exact: true })).toBeVisible();
});

test('the session survives a restart', async ({ page }) => {
  await pressButton(page, 'Sign in');
  await signIn(page, createEmail());

  await page.reload();
  await openTab(page, 'More');

  await expect(page.getByText('No backup yet')).toBeVisible();
});
