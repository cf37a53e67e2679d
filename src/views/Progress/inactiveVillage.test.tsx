import { screen } from '@testing-library/react-native';
import { openHistoryVillage } from '../../../test/history';
import { launchProgress } from '../../../test/progressScreens';
import { openVillage, pressButton } from '../../../test/renderApp';
import { changeVillage } from '../../store/villages/changeVillage';

async function launchInactiveVillage() {
  const setup = await openHistoryVillage({});
  await setup.startMission('gold', 2_000_000);
  await setup.runChange(
    changeVillage(setup.villageId, ({ village }) => ({
      patch: { village: { ...village, active: false } },
    })),
  );
  await launchProgress(setup);
}

describe('an inactive village', () => {
  it('shows its progress under the read-only banner', async () => {
    await launchInactiveVillage();

    expect(screen.getByText('Read-only.')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: /^Home Village,/ })).toBeOnTheScreen();
  });

  it('shows a mission without a way to change it', async () => {
    await launchInactiveVillage();

    await pressButton('All missions');
    await pressButton('Invest 2M Gold');

    expect(screen.getByText(/^Counts upgrades started/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Progress so far')).not.toBeOnTheScreen();
  });

  it('cannot delete a snapshot', async () => {
    await launchInactiveVillage();

    await pressButton('Compare backups');

    expect(screen.getByRole('button', { name: /^Delete the snapshot/ })).toBeDisabled();
  });

  it('says that its reminders are paused', async () => {
    await launchInactiveVillage();

    await openVillage('Northwatch');
    await pressButton('Reminders');

    expect(screen.getByText('Reminders are paused')).toBeOnTheScreen();
  });
});
