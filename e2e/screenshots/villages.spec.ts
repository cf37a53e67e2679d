import { loadSampleVillages, test } from '../support/app';
import { captureScreen } from '../support/screenshots';

test('first launch', async ({ page }) => {
  await captureScreen(page, 'onboarding');
  await loadSampleVillages(page);
  await captureScreen(page, 'board');
});
