import { screen } from '@testing-library/react-native';
import {
  openVillage,
  pressButton,
  pressControl,
  renderApp,
  returnToApp,
  toggleSwitch,
  typeText,
} from '../../../test/renderApp';
import { readStoredRecords } from '../../../test/testDevice';
import {
  createExportText,
  createNearlyMaxedState,
  exportState,
  HOUR_MS,
} from '../../../test/villages';
import { getItem } from '../../domain/catalog/catalog';
import { GAME_IDS } from '../../domain/catalog/gameIds';

/** Only Barbarian 7 is left: 1,000,000 Elixir and 12 hours. */
function createExportWithOneUpgradeLeft() {
  const state = createNearlyMaxedState({ townHall: 10, levels: { [GAME_IDS.barbarian]: 6 } });
  const structures = state.structures.flatMap((group) =>
    getItem(group.gameId).gearUp
      ? [
          { ...group, count: group.count - 1 },
          { ...group, count: 1, gearedUp: true },
        ]
      : group,
  );
  return exportState({ ...state, structures });
}

async function openCosts(exportText = createExportWithOneUpgradeLeft()) {
  const device = await renderApp({ villages: { Northwatch: exportText } });
  await openVillage('Northwatch');
  await pressButton('Costs');
  return device;
}

async function setHammerJamUntil(lastDay: string) {
  await pressButton('Event options');
  await pressButton('Use Hammer Jam');
  await pressButton(/^Last day/);
  await typeText('Date', lastDay);
  await pressButton('Done');
  await pressButton('Close');
}

describe('CostsScreen', () => {
  it('check 7: shows 800,000 for an item of 1,000,000 at a 20% event discount', async () => {
    await openCosts();
    expect(screen.getByText('1,000,000')).toBeOnTheScreen();

    for (let stepCount = 0; stepCount < 4; stepCount++) {
      await pressButton('Increase event discount');
    }

    expect(screen.getByLabelText('event discount 20%')).toBeOnTheScreen();
    expect(screen.getByText('800,000')).toBeOnTheScreen();
  });

  it('cuts cost and time by the chosen Gold Pass percent', async () => {
    await openCosts();

    await toggleSwitch('Gold Pass', true);
    await pressControl('radio', '10%');

    expect(screen.getByRole('button', { name: /^Barbarian/ })).toHaveTextContent(/10h 40m900,000/);
  });

  it('shows the exact totals on a tap', async () => {
    await openCosts();

    await pressButton(/^Remaining/);

    expect(screen.getByRole('button', { name: /^Remaining/ })).toHaveTextContent(/1,000,000/);
  });

  it('stores Hammer Jam with an end after its last day', async () => {
    const device = await openCosts();

    await setHammerJamUntil('2027-01-15');

    expect((await readStoredRecords(device))[0].settings).toMatchObject({
      eventDiscountPct: 50,
      eventCutsTime: true,
      eventPermanentHomeOnly: true,
      eventEndsAt: new Date(2027, 0, 16).getTime(),
    });
  });

  it('applies a new discount after an event has ended', async () => {
    const device = await openCosts();
    await setHammerJamUntil('2027-01-08');
    await returnToApp(device, 14 * HOUR_MS);

    await pressButton('Increase event discount');

    expect(screen.getByText('950,000')).toBeOnTheScreen();
  });

  it('calculates the time that two Builder Potions save', async () => {
    const xBow = { data: GAME_IDS.xBow, lvl: 4, timer: 200_000 };
    await openCosts(createExportText({ buildings: [xBow, xBow] }));

    await pressButton('Increase potion count');

    expect(screen.getByText('1d 12h saved')).toBeOnTheScreen();
    expect(screen.getByText('18h on each of 2 upgrades')).toBeOnTheScreen();
  });

  it('totals the Builder Base in its own currencies', async () => {
    const levels = { [GAME_IDS.guardPost]: 5 };
    await openCosts(exportState(createNearlyMaxedState({ builderHall: 6, levels })));

    await pressControl('tab', 'Builder Base');

    expect(
      screen.getByRole('button', { name: /Builder Gold, 0 Builder Elixir$/ }),
    ).toBeOnTheScreen();
  });

  it('celebrates a maxed village', async () => {
    await openCosts(exportState(createNearlyMaxedState({ townHall: 5 })));

    expect(screen.getByText('Everything is paid for')).toBeOnTheScreen();
  });
});
