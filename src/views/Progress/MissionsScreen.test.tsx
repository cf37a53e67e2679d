import { screen } from '@testing-library/react-native';
import { openHistoryVillage } from '../../../test/history';
import { launchProgress } from '../../../test/progressScreens';
import { pressButton, pressControl, returnToApp, typeText } from '../../../test/renderApp';
import { readStoredRecords } from '../../../test/testDevice';
import { DAY_MS, NOW } from '../../../test/villages';
import { GAME_IDS } from '../../domain/catalog/gameIds';

/** With `goldTarget`, the village has a two-day mission and has started a Cannon for 500,000. */
async function openMissions(goldTarget?: number) {
  const village = await openHistoryVillage({
    buildings: [{ data: GAME_IDS.cannon, lvl: 10 }],
    helpers: [{ data: GAME_IDS.buildersApprentice, lvl: 1 }],
  });
  if (goldTarget) {
    await village.startMission('gold', goldTarget, NOW + 2 * DAY_MS);
    await village.logStart(GAME_IDS.cannon);
  }
  await launchProgress(village);
  await pressButton('All missions');
  return village.device;
}

async function submitOwnMission(target: string, lastDay: string) {
  await pressButton('New mission');
  await pressControl('tab', 'Your own');
  await typeText('Target', target);
  await pressButton('Last day');
  await typeText('Date', lastDay);
  await pressButton('Done');
  await pressButton('Start mission');
}

describe('MissionsScreen', () => {
  it('starts a mission from a preset', async () => {
    await openMissions();

    await pressButton('New mission');
    await pressButton('Start: Use 7 helper shifts');

    expect(screen.getByText('0 of 7')).toBeOnTheScreen();
  });

  it('starts a mission with a typed target and a picked last day', async () => {
    const device = await openMissions();

    await submitOwnMission('1,5 m', '2027-01-20');

    expect((await readStoredRecords(device))[0].missions).toMatchObject([
      {
        kind: 'resourceInvest',
        currency: 'gold',
        target: 1_500_000,
        endsAt: Date.parse('2027-01-21T00:00+01:00'),
      },
    ]);
  });

  it.each([
    ['lots', '2027-01-20', 'Enter a whole number, such as 800000 or 1.5M.'],
    ['5m', '2027-01-07', 'Pick today or a later day.'],
  ])('names the problem of the target %s until %s', async (target, lastDay, expectedMessage) => {
    await openMissions();

    await submitOwnMission(target, lastDay);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('shows the progress and the time left', async () => {
    await openMissions(2_000_000);

    expect(screen.getByText('500K of 2M')).toBeOnTheScreen();
    expect(screen.getByText('2d left')).toBeOnTheScreen();
  });

  it('does not round an incomplete amount up to its target', async () => {
    await openMissions(500_100);

    expect(screen.getByText('500,000 of 500,100')).toBeOnTheScreen();
  });

  it('lists a mission that reached its target as completed', async () => {
    await openMissions(500_000);

    expect(screen.getByRole('heading', { name: 'Completed' })).toBeOnTheScreen();
  });

  it('lists an unfinished mission as expired after its end', async () => {
    const device = await openMissions(2_000_000);

    await returnToApp(device, 2 * DAY_MS);

    expect(screen.getByRole('heading', { name: 'Expired' })).toBeOnTheScreen();
  });

  it('corrects the progress by hand', async () => {
    await openMissions(2_000_000);
    await pressButton('Invest 2M Gold');

    await typeText('Progress so far', '1.2M');
    await pressButton('Save progress');

    expect(screen.getByText('1.2M of 2M')).toBeOnTheScreen();
  });

  it('deletes a mission after a confirmation', async () => {
    await openMissions(2_000_000);
    await pressButton('Invest 2M Gold');

    await pressButton('Delete mission');
    await pressButton('Delete');

    expect(screen.getByText('Set yourself a mission')).toBeOnTheScreen();
  });
});
