import { screen, within } from '@testing-library/react-native';
import { createAchievement, createProfile } from '../../../test/gameData';
import { renderGameApp } from '../../../test/gameScreens';
import { openTab, pressButton, pressControl } from '../../../test/renderApp';
import { DAY_MS, NOW } from '../../../test/villages';
import { AchievementsSection } from '../../components/Achievements/AchievementsSection';

const FIRST_PROFILE = createProfile({
  fetchedAt: NOW - DAY_MS,
  achievements: [
    createAchievement({ name: 'War Hero', stars: 1, value: 30, target: 150 }),
    createAchievement({ name: 'Conqueror', stars: 2, value: 4990, target: 5000 }),
    createAchievement({ name: 'Gold Grab', stars: 3, value: 200, target: 100 }),
  ],
});

async function openAchievementLog(setup = {}) {
  await renderGameApp({ profiles: [FIRST_PROFILE], ...setup });
  await openTab('Progress');
  await pressButton('Achievement log');
}

function listShownNames() {
  return screen.getAllByText(/^(War Hero|Conqueror|Gold Grab)$/).map(({ props }) => props.children);
}

describe('AchievementsSection', () => {
  it('lists pending achievements nearest first, also offline', async () => {
    await renderGameApp({ profiles: [FIRST_PROFILE], isOnline: false });

    await openTab('Progress');

    expect(listShownNames()).toEqual(['Conqueror', 'War Hero']);
  });

  it('loads the profile of a village that has none', async () => {
    await renderGameApp({ replies: { profile: FIRST_PROFILE } });
    await openTab('Progress');

    await pressButton('Load achievements');

    expect(await screen.findByText('10 to go')).toBeOnTheScreen();
  });

  it('says that the first load needs a connection', async () => {
    await renderGameApp({ isOnline: false });

    await openTab('Progress');

    expect(screen.getByRole('button', { name: 'Go online to load' })).toBeDisabled();
  });

  it('shows a skeleton while the database is read', async () => {
    const { connection } = await renderGameApp();
    const { getAllAsync } = connection;
    connection.getAllAsync = (sql, parameters) =>
      sql.includes('achievementLog') ? new Promise(() => undefined) : getAllAsync(sql, parameters);

    await openTab('Progress');

    expect(
      within(screen.UNSAFE_getByType(AchievementsSection)).getByLabelText('Loading'),
    ).toBeOnTheScreen();
  });

  it('reports a failed read', async () => {
    const { connection } = await renderGameApp();
    connection.failOn(/FROM achievements/);

    await openTab('Progress');

    expect(screen.getByText('Achievements could not be read from this phone.')).toBeOnTheScreen();
  });
});

describe('AchievementsScreen', () => {
  it('logs none of the stars of the first refresh', async () => {
    await openAchievementLog();

    expect(screen.getByRole('heading', { name: 'No new stars yet' })).toBeOnTheScreen();
  });

  it('logs a new star on the day that a refresh shows it', async () => {
    const profile = createProfile({ achievements: [createAchievement({ stars: 2 })] });
    await openAchievementLog({ replies: { profile } });

    await pressButton('Refresh profile');

    expect(await screen.findByText('Star 2 · Today')).toBeOnTheScreen();
  });

  it('lists complete achievements under Done', async () => {
    await openAchievementLog();

    await pressControl('tab', 'Done');

    expect(listShownNames()).toEqual(['Gold Grab']);
  });

  it('shows the offline banner', async () => {
    await openAchievementLog({ isOnline: false });

    expect(screen.getByRole('alert', { name: /^Needs connection/ })).toBeOnTheScreen();
  });
});
