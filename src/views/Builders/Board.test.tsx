import { act, screen, within } from '@testing-library/react-native';
import {
  launchApp,
  pressButton,
  pressControl,
  renderApp,
  returnToApp,
  typeText,
} from '../../../test/renderApp';
import {
  createExportText,
  createNearlyMaxedState,
  exportState,
  HOUR_MS,
  NOW,
  SECOND_MS,
} from '../../../test/villages';
import * as jobRowModule from '../../components/Board/JobRow';
import { GAME_IDS } from '../../domain/catalog/gameIds';
import { startUpgrade } from '../../domain/logging/startUpgrade';
import { createDefaultContext } from '../../domain/planner/planningContext';

const ONE_JOB_EXPORT = createExportText({
  builderCount: 1,
  buildings: [{ data: GAME_IDS.cannon, lvl: 9, timer: 30 * 3600 }],
  helpers: [{ data: GAME_IDS.buildersApprentice, lvl: 4 }],
});
const oneXBowLeft = createNearlyMaxedState({
  townHall: 19,
  builderCount: 2,
  levels: { [GAME_IDS.xBow]: 13 },
});

function renderBoard(exportText = ONE_JOB_EXPORT, otherVillages = {}) {
  return renderApp({ villages: { Northwatch: exportText, ...otherVillages } });
}

function getSection(title) {
  return within(screen.getByLabelText(title));
}

function advanceTime(device, elapsedMs) {
  device.clock.setValue(device.clock.getValue() + elapsedMs);
  return act(() => jest.advanceTimersByTimeAsync(elapsedMs));
}

describe('board', () => {
  it('check 5: a builder whose timer is set to 1 hour is under Finishing soon', async () => {
    await renderBoard();
    await pressButton('Cannon to 10');
    await pressButton('Edit finish time');

    await typeText('Days', '');
    await typeText('Hours', '1');
    await pressButton('Save time');

    expect(getSection('Finishing soon').getByText('Cannon to 10')).toBeOnTheScreen();
  });

  it('check 6: suggestions appear when a builder is free and every permanent upgrade is running', async () => {
    const builder = { workerType: 'builder', workerIndex: 0, isGoblin: false };

    await renderBoard(
      exportState(
        startUpgrade(createDefaultContext(oneXBowLeft, NOW), `${GAME_IDS.xBow}-level-14`, builder),
      ),
    );

    expect(screen.getByRole('heading', { name: 'Next suggestions' })).toBeOnTheScreen();
    expect(screen.getByText('Monolith supercharge 1')).toBeOnTheScreen();
    expect(screen.getByText('Rocket Artillery Range to 2')).toBeOnTheScreen();
  });

  it('hides the suggestions while a permanent upgrade can start', async () => {
    await renderBoard(exportState(oneXBowLeft));

    expect(screen.queryByText('Next suggestions')).toBeNull();
  });

  it('moves the next upgrade to Busy when it is marked started', async () => {
    await renderBoard(exportState(oneXBowLeft));

    await pressButton('Mark started: X-Bow to 14');

    expect(getSection('Busy').getByText('X-Bow to 14')).toBeOnTheScreen();
  });

  it.each(['Mark finished', 'Cancel upgrade'])('undoes "%s"', async (action) => {
    await renderBoard();
    await pressButton('Cannon to 10');
    await pressButton(action);
    expect(screen.queryByLabelText('Busy')).toBeNull();

    await pressButton('Undo');

    expect(getSection('Busy').getByText('1d 6h')).toBeOnTheScreen();
  });

  it('takes 9 hours off for a logged Builder Potion', async () => {
    await renderBoard();
    await pressButton('Log a potion');

    await pressButton('Log Builder Potion');

    expect(getSection('Busy').getByText('21h')).toBeOnTheScreen();
  });

  it('shows the time that an assigned helper saves', async () => {
    await renderBoard();
    await pressButton('Cannon to 10');

    await pressControl('tab', 'One shift');

    expect(getSection('Busy').getByText(/Apprentice −4h/)).toBeOnTheScreen();
  });

  it('fault 12: shows a timer that ended in the background as finished', async () => {
    const device = await renderBoard();

    await returnToApp(device, 31 * HOUR_MS);

    expect(getSection('Finished').getByText('Cannon to 10')).toBeOnTheScreen();
    expect(screen.getByText('Import 1d ago')).toBeOnTheScreen();
  });
});

describe('countdown', () => {
  const exportText = createExportText({
    builderCount: 1,
    buildings: [{ data: GAME_IDS.cannon, lvl: 9, timer: 5 }],
  });

  it('ticks without rendering its row again', async () => {
    const renderRow = jest.spyOn(jobRowModule, 'JobRow');
    const device = await renderBoard(exportText);
    expect(renderRow).toHaveBeenCalled();
    renderRow.mockClear();

    await advanceTime(device, 2 * SECOND_MS);

    expect(screen.getByText('3s')).toBeOnTheScreen();
    expect(renderRow).not.toHaveBeenCalled();
  });

  it('frees the builder when it ends on screen', async () => {
    await advanceTime(await renderBoard(exportText), 5 * SECOND_MS);

    expect(getSection('Available').getByText('Builder 1 · up next')).toBeOnTheScreen();
  });
});

describe('village switcher', () => {
  const otherVillages = {
    Mossgate: createExportText({
      tag: '#2PP',
      buildings: [{ data: GAME_IDS.mortar, lvl: 3, timer: 5 * 3600 }],
    }),
  };

  it('lists the workers of all villages soonest first', async () => {
    await renderBoard(ONE_JOB_EXPORT, otherVillages);
    await pressButton(/^Switch village/);

    await pressButton('All villages');

    const [first, second] = screen.getAllByRole('button', { name: / to \d+$/ });
    expect(first).toHaveTextContent(/Mortar.*Mossgate/);
    expect(second).toHaveTextContent(/Cannon.*Northwatch/);
  });

  it('reopens on the last village after a restart', async () => {
    const device = await renderBoard(ONE_JOB_EXPORT, otherVillages);
    await pressButton(/^Switch village/);
    await pressButton('Mossgate');
    screen.unmount();

    await launchApp(device);

    expect(getSection('Busy').getByText('Mortar to 4')).toBeOnTheScreen();
  });
});
