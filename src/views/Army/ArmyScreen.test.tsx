import { screen } from '@testing-library/react-native';
import { openVillage, pressButton, renderApp, typeText } from '../../../test/renderApp';
import { readStoredRecords } from '../../../test/testDevice';
import { createExportText } from '../../../test/villages';
import { GAME_IDS } from '../../domain/catalog/gameIds';

const LINK = 'https://link.clashofclans.com/en?action=CopyArmy&army=u10x8-12x5';

async function pasteLink(text: string) {
  const units = [
    { data: GAME_IDS.dragon, lvl: 5 },
    { data: GAME_IDS.balloon, lvl: 6 },
  ];
  const device = await renderApp({ villages: { Northwatch: createExportText({ units }) } });
  await openVillage('Northwatch');
  await pressButton('Army');
  device.clipboard.setValue(text);
  await pressButton('Paste army link');
  return async () => (await readStoredRecords(device))[0];
}

describe('Army import', () => {
  it('check 8: shows both unit types with their counts and levels', async () => {
    await pasteLink(LINK);

    expect(screen.getByLabelText('10 × Dragon, level 5')).toHaveTextContent(/×10Dragon/);
    expect(screen.getByLabelText('12 × Balloon, level 6')).toHaveTextContent(/×12Balloon/);
  });

  it('check 8: "Use for priorities" raises the lab weights of both', async () => {
    const readRecord = await pasteLink(LINK);

    await pressButton('Use for priorities');

    expect(screen.getAllByText('Raised from 8 to 10')).toHaveLength(2);
    expect((await readRecord()).priorities).toEqual([
      { category: 'lab', gameId: GAME_IDS.dragon, weight: 10 },
      { category: 'lab', gameId: GAME_IDS.balloon, weight: 10 },
    ]);
  });

  it('undoes the raise', async () => {
    const readRecord = await pasteLink(LINK);
    await pressButton('Use for priorities');

    await pressButton('Undo');

    expect((await readRecord()).priorities).toEqual([]);
  });

  it('fault 29: shows the part of a link that was not understood', async () => {
    await pasteLink(`${LINK}z4x1`);

    expect(screen.getByText('Part of this link was not understood: z4x1')).toBeOnTheScreen();
  });

  it('refuses a clan link and saves nothing', async () => {
    const readRecord = await pasteLink('https://link.clashofclans.com/?action=OpenClanProfile');

    expect(screen.getByText('That link opens a clan, not an army.')).toBeOnTheScreen();
    expect((await readRecord()).armies).toEqual([]);
  });

  it('saves a link only once', async () => {
    const readRecord = await pasteLink(LINK);
    await pressButton('Back');

    await typeText('Army link', `Try ${LINK}!`);
    await pressButton('Import army');

    expect((await readRecord()).armies).toMatchObject([{ name: 'Dragon + Balloon' }]);
  });

  it('renames an army', async () => {
    const readRecord = await pasteLink(LINK);

    await pressButton('Rename army');
    await typeText('Name', 'War air');
    await pressButton('Save name');

    expect((await readRecord()).armies).toMatchObject([{ name: 'War air' }]);
  });

  it('deletes an army after a confirmation', async () => {
    const readRecord = await pasteLink(LINK);

    await pressButton('Delete army');
    await pressButton('Delete');

    expect((await readRecord()).armies).toEqual([]);
  });
});
