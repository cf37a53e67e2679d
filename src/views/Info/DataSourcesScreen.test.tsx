import { screen } from '@testing-library/react-native';
import { createWarReport } from '../../../test/gameData';
import { renderGameApp } from '../../../test/gameScreens';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';
import { catalog } from '../../domain/catalog/catalog';

async function openDataSources() {
  await openTab('More');
  await pressButton('Data sources');
}

describe('DataSourcesScreen', () => {
  it("shows the catalog's version", async () => {
    await renderApp();

    await openDataSources();

    expect(screen.getByText(`${catalog.version} · checked`, { exact: false })).toBeOnTheScreen();
  });

  it('says that a new install has no villages or clans', async () => {
    await renderApp();

    await openDataSources();

    expect(screen.getByText('No villages yet')).toBeOnTheScreen();
    expect(screen.getByText('No clans saved')).toBeOnTheScreen();
  });

  it('dates a refreshed profile separately from the import', async () => {
    await renderGameApp();
    await openDataSources();

    await pressButton('Refresh the profile of Northwatch');

    expect(screen.getByText(/^Import: Today 10:00/)).toBeOnTheScreen();
    expect(screen.getByText(/^Profile: Today 11:00/)).toBeOnTheScreen();
  });

  it('leaves the profile as it was after a refresh without a connection', async () => {
    await renderGameApp({ isOnline: false });
    await openDataSources();

    await pressButton('Refresh the profile of Northwatch');

    expect(screen.getByText(/^Needs connection. Try again/)).toBeOnTheScreen();
    expect(screen.getByText('No profile yet')).toBeOnTheScreen();
  });

  it('clears the copy of an unfollowed clan', async () => {
    await renderGameApp({ clanCache: { war: createWarReport() } });
    await openDataSources();
    await pressButton('Open Iron Lanterns');
    await pressButton('Unfollow Iron Lanterns');
    await pressButton('Back');

    await pressButton('Clear 1 unfollowed clan');
    await pressButton('Clear');

    expect(screen.getByText('No clans saved')).toBeOnTheScreen();
  });
});
