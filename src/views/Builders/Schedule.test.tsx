import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp, typeText } from '../../../test/renderApp';
import { readStoredRecords } from '../../../test/testDevice';
import { createNearlyMaxedState, exportState } from '../../../test/villages';
import { GAME_IDS } from '../../domain/catalog/gameIds';

/** By default only Air Defense 17 is left: 28,500,000 Gold and 14 days. */
async function openSchedule(levels = { [GAME_IDS.airDefense]: 16 }) {
  const state = createNearlyMaxedState({ townHall: 19, builderCount: 2, levels });
  const device = await renderApp({ villages: { Northwatch: exportState(state) } });
  await pressControl('tab', 'Schedule');
  return device;
}

describe('schedule', () => {
  it('dates the maxed Town Hall', async () => {
    await openSchedule();

    expect(screen.getByRole('button', { name: 'Town Hall 19 maxed by' })).toHaveTextContent(
      /Jan 22, 2027/,
    );
  });

  it('sums the loot of the week', async () => {
    await openSchedule();

    expect(screen.getByLabelText('28.5M Gold')).toBeOnTheScreen();
  });

  it('pages to the next week', async () => {
    await openSchedule();

    await pressButton('Next week');

    expect(screen.getByText('Jan 15 – Jan 21')).toBeOnTheScreen();
  });

  it('starts a planned upgrade from its sheet', async () => {
    await openSchedule();
    await pressButton('Planned: Air Defense to 17');

    await pressButton('Mark started: Air Defense to 17');

    expect(screen.getByLabelText('Running: Air Defense to 17')).toBeOnTheScreen();
  });

  it('offers Fastest with the time that it saves', async () => {
    await openSchedule({
      [GAME_IDS.laboratory]: 16,
      [GAME_IDS.clanCastle]: 14,
      [GAME_IDS.archerQueen]: 100,
    });

    expect(screen.getByText(/Fastest maxes this hall 1\dd.* sooner/)).toBeOnTheScreen();
  });

  it('stores a changed check-in time', async () => {
    const device = await openSchedule();
    await pressButton('Any time');
    await pressControl('tab', 'Check-ins');
    await pressButton(/^Check-in 1,/);

    await typeText('Time', '22:30');
    await pressButton('Done');

    expect((await readStoredRecords(device))[0].settings.availability.minutes).toEqual([
      13 * 60,
      21 * 60,
      22 * 60 + 30,
    ]);
  });
});
