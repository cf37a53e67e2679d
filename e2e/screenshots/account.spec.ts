import {
  createBackup,
  createEmail,
  signIn,
  submitEmail,
  submitMailedCode,
} from '../support/account';
import {
  loadSampleVillages,
  openTab,
  pressButton,
  runDevAction,
  test,
  toggleDevSwitch,
} from '../support/app';
import { captureScreen, scrollContent } from '../support/screenshots';

test('sign-in and account', async ({ page }) => {
  const email = createEmail();
  await pressButton(page, 'Continue as guest');
  await openTab(page, 'More');
  await captureScreen(page, 'more-guest');
  await pressButton(page, 'Sign in for free');
  await captureScreen(page, 'sign-in');
  await submitEmail(page, 'chief@example');
  await captureScreen(page, 'sign-in-error');
  await submitEmail(page, email);
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill('420');
  await captureScreen(page, 'sign-in-code');
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill('420517');
  await captureScreen(page, 'sign-in-code-error');
  await submitMailedCode(page, email);
  await pressButton(page, new RegExp(email));
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'account-delete');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'account');
  await pressButton(page, /^Backups/);
  await captureScreen(page, 'backups-empty');

  await page.route(/\/backups/, () => undefined);
  await page.reload();
  await openTab(page, 'More');
  await pressButton(page, /^Restore a backup/);
  await captureScreen(page, 'backups-loading');
  await page.getByText('Your backups did not load').waitFor();
  await captureScreen(page, 'backups-timeout');
});

test('plans and support', async ({ page }) => {
  await pressButton(page, 'Sign in');
  await signIn(page, createEmail());
  await openTab(page, 'More');
  await toggleDevSwitch(page, 'Store offers');
  await pressButton(page, 'Support the app');
  await captureScreen(page, 'support-closed');
  await pressButton(page, 'Back');
  await toggleDevSwitch(page, 'Store offers');
  await pressButton(page, 'Support the app');
  await captureScreen(page, 'support');
  await pressButton(page, 'Back');
  await pressButton(page, 'Plan and active villages');
  await captureScreen(page, 'plan');
  await pressButton(page, 'Start free trial');
  await toggleDevSwitch(page, 'Go offline');
  await captureScreen(page, 'plan-trial-offline');
  await toggleDevSwitch(page, 'Go offline');
  await pressButton(page, /^Annual/);
  await captureScreen(page, 'plan-premium');
});

test('backups', async ({ page }) => {
  const email = createEmail();
  await loadSampleVillages(page);
  await openTab(page, 'More');
  await pressButton(page, /^Not signed in/);
  await signIn(page, email);
  await createBackup(page);
  await runDevAction(page, 'Reinstall');
  await pressButton(page, 'Sign in');
  await signIn(page, email);
  await captureScreen(page, 'restore-offer');
  await pressButton(page, 'Restore latest backup');
  await captureScreen(page, 'restore');
  await pressButton(page, 'Restore backup');
  await openTab(page, 'More');
  await createBackup(page);
  await pressButton(page, 'Dismiss message');
  await captureScreen(page, 'more');
  await scrollContent(page, 2000);
  await captureScreen(page, 'more-end');
  await pressButton(page, /^Restore a backup/);
  await captureScreen(page, 'backups');
  await pressButton(page, /^Delete backup of/);
  await captureScreen(page, 'backups-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Restore backup of/);
  await captureScreen(page, 'restore-replace');
  await pressButton(page, 'Back');
  await toggleDevSwitch(page, 'Go offline');
  await captureScreen(page, 'backups-offline');
  await pressButton(page, /^Restore backup of/);
  await captureScreen(page, 'restore-offline');
  await toggleDevSwitch(page, 'Go offline');

  // A handler that never answers keeps transfers in progress.
  await page.route(/\/backups/, () => undefined);
  await pressButton(page, 'Try again');
  await captureScreen(page, 'restore-loading');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back up');
  await captureScreen(page, 'backups-uploading');
  await pressButton(page, 'Back');
  await pressButton(page, new RegExp(email));
  await pressButton(page, 'Sign out on this phone');
  await captureScreen(page, 'account-sign-out');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'active-villages');
});
