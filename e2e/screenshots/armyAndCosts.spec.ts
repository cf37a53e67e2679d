import { GAME_IDS } from '../../src/domain/catalog/gameIds';
import {
  copyText,
  loadSampleVillages,
  openVillage,
  pressButton,
  runDevAction,
  test,
  toggleDevSwitch,
} from '../support/app';
import { captureScreen, scrollContent } from '../support/screenshots';

const LINK_PREFIX = 'https://link.clashofclans.com/en?action=CopyArmy&army=';
const WAR_ARMY =
  'h0p4e8_14-1p9e17_48-2m1p16e4_24-4p10e13_40i2x65-1x62d1x2u8x8-4x199-3x63-6x10-2x82-1x52s3x2-4x5-1x9';

async function pasteLink(page, text: string) {
  await copyText(page, text);
  await pressButton(page, 'Paste army link');
}

test('armies', async ({ page }) => {
  await loadSampleVillages(page);
  await openVillage(page, 'Northwatch');
  await pressButton(page, 'Army');
  await captureScreen(page, 'armies-empty');
  await pasteLink(page, LINK_PREFIX + WAR_ARMY);
  await captureScreen(page, 'army');
  await scrollContent(page, 2000);
  await captureScreen(page, 'army-heroes');
  await pressButton(page, 'Rename army');
  await captureScreen(page, 'army-rename');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete army');
  await captureScreen(page, 'army-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Use for priorities');
  await captureScreen(page, 'army-priorities');
  await pressButton(page, 'Dismiss message');
  await pressButton(page, 'Back');
  await pasteLink(page, `${LINK_PREFIX}u80x55-6x28-2x900z4x1s3x3`);
  await captureScreen(page, 'army-partial');
  await pressButton(page, 'Back');
  await pasteLink(page, 'https://link.clashofclans.com/en?action=OpenLayout');
  await captureScreen(page, 'armies-error');
});

test('costs', async ({ page }) => {
  await loadSampleVillages(page);
  await openVillage(page, 'Northwatch');
  await pressButton(page, 'Costs');
  await page.getByRole('switch', { name: 'Gold Pass' }).click();
  await pressButton(page, 'Event options');
  await pressButton(page, 'Use Hammer Jam');
  await captureScreen(page, 'costs-event');
  await pressButton(page, 'Close');
  await captureScreen(page, 'costs');
  await pressButton(page, /^Remaining/);
  await captureScreen(page, 'costs-exact');
  await scrollContent(page, 640);
  await captureScreen(page, 'costs-potions');
  await page.getByRole('radio', { name: 'Resource' }).click();
  await pressButton(page, /^Heroes/);
  await captureScreen(page, 'costs-areas');
  await pressButton(page, /^Walls/);
  await pressButton(page, /^Wall \d/);
  await captureScreen(page, 'costs-item');
  await pressButton(page, 'Close');
  await page.getByRole('tab', { name: 'Builder Base' }).last().click();
  await captureScreen(page, 'costs-builder-base');
});

test('a new village', async ({ page }) => {
  const buildings = [
    { data: GAME_IDS.townHall, lvl: 3 },
    { data: GAME_IDS.buildersHut, lvl: 1, cnt: 2 },
  ];
  await pressButton(page, 'Continue as guest');
  // Offline, no profile supplies unit levels.
  await toggleDevSwitch(page, 'Go offline');
  await copyText(
    page,
    JSON.stringify({ tag: '#2PQ8LYV90', timestamp: Math.floor(Date.now() / 1000), buildings }),
  );
  await pressButton(page, 'Paste export');
  await pressButton(page, 'Add village');
  await pressButton(page, 'Dismiss message');
  await openVillage(page, 'Village YV90');
  await pressButton(page, 'Costs');
  await page.getByRole('tab', { name: 'Builder Base' }).last().click();
  await captureScreen(page, 'costs-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Army');
  await pasteLink(page, `${LINK_PREFIX}h0u10x8s3x2`);
  await captureScreen(page, 'army-locked');
});

test('read-only armies and costs', async ({ page }) => {
  await loadSampleVillages(page);
  await runDevAction(page, 'End the store subscription');
  await pressButton(page, 'Keep these active');
  await openVillage(page, 'Emberhold');
  await pressButton(page, 'Army');
  await captureScreen(page, 'armies-read-only');
  await pressButton(page, 'Back');
  await pressButton(page, 'Costs');
  await page.getByRole('tab', { name: 'Builder Base' }).last().click();
  await captureScreen(page, 'costs-maxed-read-only');
});
