import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp, typeText } from '../../../test/renderApp';
import { createNearlyMaxedState, exportState } from '../../../test/villages';
import { GAME_IDS } from '../../domain/catalog/gameIds';

async function openPlanner(levels) {
  await renderApp({
    villages: { Northwatch: exportState(createNearlyMaxedState({ builderCount: 1, levels })) },
  });
  await pressControl('tab', 'Planner');
}

describe('planner', () => {
  const levels = { [GAME_IDS.goldMine]: 13, [GAME_IDS.xBow]: 5 };

  it('shows each row with its rank and planned start', async () => {
    await openPlanner(levels);

    expect(screen.getByRole('button', { name: 'X-Bow to 6' })).toHaveTextContent(
      /^1.*Start it now/,
    );
    expect(screen.getByRole('button', { name: 'Gold Mine to 14' })).toHaveTextContent(
      /^2.*Planned: /,
    );
  });

  it('reorders the queue for another playstyle', async () => {
    await openPlanner(levels);
    await pressButton('Balanced playstyle');

    await pressControl('radio', 'Farming');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Gold Mine to 14' })).toHaveTextContent(
      /^1.*Start it now/,
    );
  });

  it('gives the reason for a locked upgrade', async () => {
    await openPlanner({ [GAME_IDS.barbarianKing]: 10, [GAME_IDS.heroHall]: 1 });

    expect(screen.getByText('Needs Hero Hall 2')).toBeOnTheScreen();
  });

  it('says when pets open', async () => {
    await openPlanner(levels);

    await pressControl('radio', 'Pets 0');

    expect(screen.getByText('The Pet House comes with Town Hall 14.')).toBeOnTheScreen();
  });

  it('updates the wall rows from edited counts', async () => {
    await openPlanner({ [GAME_IDS.wall]: 12 });
    await pressButton('Wall to 13');
    await pressButton('Edit Level 12');

    await typeText('Level 13', '260');
    await typeText('Level 12', '40');
    await pressButton('Save walls');
    await pressButton('Close');

    expect(screen.getByText('Wall to 13 · ×40')).toBeOnTheScreen();
  });
});
