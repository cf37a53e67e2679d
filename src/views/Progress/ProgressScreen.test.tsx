import { fireEvent, screen } from '@testing-library/react-native';
import { openHistoryVillage } from '../../../test/history';
import { launchProgress } from '../../../test/progressScreens';
import {
  flushPromises,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  toggleSwitch,
} from '../../../test/renderApp';
import { createNearlyMaxedState, DAY_MS, exportState, PLAYER_TAG } from '../../../test/villages';
import { GAME_IDS } from '../../domain/catalog/gameIds';

/** A Town Hall 7, where the King reaches level 10. He went from 4 to 5 on the second of four days. */
async function createPlayedVillage() {
  const village = await openHistoryVillage({
    townHall: 7,
    heroes: [{ data: GAME_IDS.barbarianKing, lvl: 4, timer: 2 * 86_400 }],
  });
  village.advanceTime(4 * DAY_MS);
  return village;
}

async function openProgress(options) {
  await renderApp({ villages: { Northwatch: exportState(createNearlyMaxedState(options)) } });
  await openTab('Progress');
}

describe('ProgressScreen', () => {
  it('check 9: shows the percents and the history in airplane mode', async () => {
    const village = await createPlayedVillage();
    village.device.isOnline.setValue(false);

    await launchProgress(village);

    expect(screen.getByRole('button', { name: 'Heroes, 50%' })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^History chart/)).toBeOnTheScreen();
  });

  it('offers to add a village when there is none', async () => {
    await renderApp();

    await openTab('Progress');

    expect(screen.getByText('Add your first village')).toBeOnTheScreen();
  });

  it('offers an import for a village without data', async () => {
    await launchProgress(await openHistoryVillage());

    expect(screen.getByRole('button', { name: 'Import export' })).toBeOnTheScreen();
  });

  it('explains the chart on the first day', async () => {
    await launchProgress(await openHistoryVillage({}));

    expect(screen.getByText('Your history starts today')).toBeOnTheScreen();
  });

  it('lists what finished on the tapped day', async () => {
    await launchProgress(await createPlayedVillage());
    fireEvent(screen.getByLabelText(/^History chart/), 'responderRelease', {
      nativeEvent: { locationX: 0 },
    });
    await flushPromises();
    expect(screen.getByText('No upgrade finished')).toBeOnTheScreen();

    await pressButton('Next day');
    await pressButton('Next day');

    expect(screen.getByText('Barbarian King to 5')).toBeOnTheScreen();
  });

  it('limits the gain to the chosen range', async () => {
    const village = await createPlayedVillage();
    village.advanceTime(10 * DAY_MS);
    await launchProgress(village);
    expect(screen.queryByText('No change')).not.toBeOnTheScreen();

    await pressControl('radio', '7d');

    expect(screen.getByText('No change')).toBeOnTheScreen();
  });

  it('reads the history again after a failure', async () => {
    const village = await createPlayedVillage();
    village.device.connection.failOn(/FROM dailyProgress/);
    await launchProgress(village);
    village.device.connection.failOn(null);

    await pressButton('Try again');

    expect(screen.getByLabelText(/^History chart/)).toBeOnTheScreen();
  });

  it('shows the goals of the selected base', async () => {
    await openProgress({ builderHall: 6, levels: { [GAME_IDS.doubleCannon]: 4 } });

    await pressControl('tab', /^Builder Base,/);

    expect(screen.getByText('Max Double Cannon')).toBeOnTheScreen();
  });

  it('lists the items of an area', async () => {
    await openProgress({ townHall: 9, levels: { [GAME_IDS.cannon]: 8 } });

    await pressButton(/^Defenses,/);

    expect(screen.getByRole('button', { name: 'Cannon, 3 left' })).toBeOnTheScreen();
  });

  it('celebrates a maxed base', async () => {
    await openProgress({ townHall: 12 });

    expect(screen.getByRole('heading', { name: 'Town Hall 12 maxed' })).toBeOnTheScreen();
  });
});

describe('ShareCardScreen', () => {
  async function openShareCard() {
    const village = await createPlayedVillage();
    await launchProgress(village);
    await pressButton('Share progress');
    return village.device.services.sharing;
  }

  it('shows the heroes and the recent gain', async () => {
    await openShareCard();

    // One of ten hero levels, in one of seven areas.
    expect(screen.getByText('+1.4% · 1 upgrade in 4 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Barbarian King 5')).toBeOnTheScreen();
  });

  it('leaves the tag off until the player adds it', async () => {
    await openShareCard();
    expect(screen.queryByText(PLAYER_TAG)).not.toBeOnTheScreen();

    await toggleSwitch('Show player tag', true);

    expect(screen.getByText(PLAYER_TAG)).toBeOnTheScreen();
  });

  it('sends the card to the share sheet', async () => {
    const { shareView } = await openShareCard();

    await pressButton('Share image');

    expect(shareView.mock.lastCall[0].current.props.collapsable).toBe(false);
  });

  it('reports a failure to share', async () => {
    const { shareView } = await openShareCard();
    shareView.mockRejectedValueOnce(new Error('capture failed'));

    await pressButton('Share image');

    expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
  });
});
