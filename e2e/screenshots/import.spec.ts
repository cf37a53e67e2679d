import { createSampleExports } from '../../dev/samples/sampleExports';
import { SAMPLE_VILLAGES } from '../../dev/samples/sampleVillages';
import { copyText, pressButton, test } from '../support/app';
import { captureScreen } from '../support/screenshots';

const [previous, latest] = createSampleExports(SAMPLE_VILLAGES[1], Date.now()).slice(-2);

test('import', async ({ page }) => {
  await pressButton(page, 'Continue as guest');
  await copyText(page, latest.text.slice(0, 900));
  await pressButton(page, 'Paste export');
  await captureScreen(page, 'import-cut-off');
  await page
    .getByRole('textbox', { name: 'Export text' })
    .fill(latest.text.replace(/"timer":\d+/, '"timer":"soon"'));
  await pressButton(page, 'Review import');
  await captureScreen(page, 'import-bad-field');
  await copyText(page, previous.text);
  await pressButton(page, 'Paste from clipboard');
  await page.getByRole('textbox', { name: 'Village name' }).fill('Mossgate');
  await captureScreen(page, 'import-first');
  await pressButton(page, 'Add village');
  await pressButton(page, 'Dismiss message');
  await copyText(page, latest.text.replace('"units":[', '"units":[{"data":4000999,"lvl":1},'));
  await pressButton(page, 'Paste export');
  await captureScreen(page, 'import-preview');
  await pressButton(page, 'Apply import');
  await captureScreen(page, 'import-applied');
  await copyText(page, previous.text);
  await pressButton(page, 'Paste export');
  await pressButton(page, 'Apply import');
  await captureScreen(page, 'import-older');
});
