import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp, typeText } from '../../../test/renderApp';
import { readStoredRecords } from '../../../test/testDevice';
import { createExportText, HOUR_MS, NOW } from '../../../test/villages';

async function submitTag(tag) {
  await typeText('Player tag', tag);
  await pressButton('Save village');
}

describe('VillagesScreen', () => {
  it('check 1: a guest who adds a tag gets one card that shows no free builders', async () => {
    await renderApp();
    await pressButton('Add village by tag');

    await submitTag(' 2pq8lyv9o');

    expect(screen.getAllByRole('button', { name: '#2PQ8LYV90' })).toHaveLength(1);
    expect(screen.queryByText(/builders? (free|busy)/)).toBeNull();
  });

  it('check 2: a guest who adds a third village is asked to sign in', async () => {
    const device = await renderApp({
      villages: { First: createExportText(), Second: createExportText({ tag: '#2PP' }) },
    });
    await openTab('Villages');

    await pressButton('Add village');

    expect(screen.getByRole('heading', { name: 'Sign in for more villages' })).toBeOnTheScreen();
    expect(await readStoredRecords(device)).toHaveLength(2);
  });

  it('explains an invalid tag and keeps the input', async () => {
    await renderApp();
    await pressButton('Add village by tag');

    await submitTag('#2PX');

    expect(screen.getByText(/Tags never contain “X”/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('#2PX')).toBeOnTheScreen();
  });

  it('opens the existing village for a duplicate tag', async () => {
    await renderApp({ villages: { Northwatch: createExportText() } });
    await openTab('Villages');
    await pressButton('Add village');

    await submitTag('2pq8lyv90');

    expect(screen.getByRole('heading', { name: 'Northwatch' })).toBeOnTheScreen();
  });

  it('shows the free builders and the age of each source on a card', async () => {
    await renderApp({
      villages: {
        Northwatch: createExportText({ builderCount: 2, exportedAt: NOW - 3 * HOUR_MS }),
      },
    });

    await openTab('Villages');

    expect(screen.getByRole('button', { name: 'Northwatch' })).toHaveTextContent(
      /2 builders free.*Import 3h ago.*No profile yet/,
    );
  });
});
