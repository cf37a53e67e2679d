import { screen } from '@testing-library/react-native';
import {
  openVillage,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { readStoredRecords } from '../../../test/testDevice';
import { createExportText } from '../../../test/villages';
import { GAME_IDS } from '../../domain/catalog/gameIds';

const EXPORT_TEXT = createExportText({
  townHall: 13,
  heroes: [{ data: GAME_IDS.barbarianKing, lvl: 40 }],
  buildings2: [{ data: GAME_IDS.builderHall, lvl: 2 }],
});

async function openDetail(exportText = EXPORT_TEXT) {
  const device = await renderApp({ villages: { Northwatch: exportText } });
  await openVillage('Northwatch');
  return device;
}

describe('VillageDetailScreen', () => {
  it('switches to the Builder Base', async () => {
    await openDetail();

    await pressControl('tab', 'Builder Base');

    expect(screen.getByText('Builder Hall 2')).toBeOnTheScreen();
  });

  it('strikes through the price from before the update in the level table', async () => {
    await openDetail();

    await pressButton('Town Hall 13');

    expect(screen.getByLabelText('was 25M')).toHaveStyle({ textDecorationLine: 'line-through' });
  });

  it('sets a level from the item sheet', async () => {
    await openDetail();
    await pressButton('Barbarian King, level 40');
    await pressButton('Edit Level 40');

    await typeText('Level', '52');
    await pressButton('Save level');

    expect(screen.getByLabelText('Barbarian King, level 52')).toBeOnTheScreen();
  });

  it('renames the village', async () => {
    await openDetail();
    await pressButton('Village options');
    await pressButton('Rename');

    await typeText('Name', ' Stonegate ');
    await pressButton('Save name');

    expect(screen.getByRole('heading', { name: 'Stonegate' })).toBeOnTheScreen();
  });

  it('deletes the village after a confirmation', async () => {
    await openDetail();
    await pressButton('Village options');
    await pressButton('Delete village');

    await pressButton('Delete');

    expect(screen.getByText('Add your first village')).toBeOnTheScreen();
  });

  it('sets up a village without an export', async () => {
    await renderApp();
    await pressButton('Add village by tag');
    await typeText('Player tag', '#2PP');
    await pressButton('Save village');
    await pressButton('#2PP');
    await pressButton('Set up by hand');

    await pressButton('Decrease builders');
    await pressButton('Set up village');

    expect(screen.getByText('Builders free: 4 of 4')).toBeOnTheScreen();
  });
});

describe('PrioritiesScreen', () => {
  it('stores the weight of an item found by search', async () => {
    const device = await openDetail();
    await pressButton('Priorities');
    await typeText('Search items', 'hog rider');

    await pressButton('Decrease Hog Rider priority');

    expect((await readStoredRecords(device))[0].priorities).toEqual([
      { category: 'lab', gameId: GAME_IDS.hogRider, weight: 7 },
    ]);
  });
});
