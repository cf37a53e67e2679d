import { screen } from '@testing-library/react-native';
import { openHistoryVillage } from '../../../test/history';
import { launchProgress } from '../../../test/progressScreens';
import { pressButton, pressControl, typeText } from '../../../test/renderApp';
import { DAY_MS } from '../../../test/villages';
import { GAME_IDS } from '../../domain/catalog/gameIds';

/** The snapshots of January 9, 10 and 11 hold a Cannon at 10, 11 and 12. It is now at 13. */
async function openSnapshots() {
  const village = await openHistoryVillage();
  for (const level of [10, 11, 12, 13]) {
    await village.importExport({ buildings: [{ data: GAME_IDS.cannon, lvl: level }] });
    village.advanceTime(DAY_MS);
  }
  village.advanceTime(DAY_MS);
  await launchProgress(village);
  await pressButton('Compare backups');
  return village.device;
}

async function pickSnapshots(...days: number[]) {
  for (const day of days) {
    await pressControl('checkbox', new RegExp(`^Jan ${day} `));
  }
}

async function pickDeletionDate(date: string) {
  await pressButton('Delete older snapshots');
  await typeText('Date', date);
  await pressButton('Done');
}

describe('SnapshotsScreen', () => {
  it('compares one snapshot with now', async () => {
    await openSnapshots();
    await pickSnapshots(9);

    await pressButton('Compare with now');

    expect(screen.getByLabelText('Cannon from 10 to 13')).toBeOnTheScreen();
  });

  it('compares the last two choices from older to newer', async () => {
    await openSnapshots();
    await pickSnapshots(9, 11, 10);

    await pressButton('Compare these two');

    expect(screen.getByLabelText('Cannon from 11 to 12')).toBeOnTheScreen();
  });

  it('takes a snapshot that equals the village', async () => {
    await openSnapshots();

    await pressButton('Take a snapshot');
    await pressControl('checkbox', 'Taken by you');
    await pressButton('Compare with now');

    expect(screen.getByText('No differences')).toBeOnTheScreen();
  });

  it('deletes one snapshot and its selection', async () => {
    await openSnapshots();
    await pickSnapshots(9);

    await pressButton(/^Delete the snapshot of Jan 9/);
    await pressButton('Delete');

    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
    expect(screen.getByRole('button', { name: 'Compare with now' })).toBeDisabled();
  });

  it('deletes the snapshots before a date and keeps that day', async () => {
    await openSnapshots();

    await pickDeletionDate('2027-01-11');
    await pressButton('Delete');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Jan 11/);
  });

  it('says when no snapshot is older than the date', async () => {
    await openSnapshots();

    await pickDeletionDate('2027-01-08');

    expect(screen.getByText('No snapshot is older than Jan 8, 2027')).toBeOnTheScreen();
  });

  it('shows the empty state after the last deletion', async () => {
    await openSnapshots();

    await pickDeletionDate('2027-01-13');
    await pressButton('Delete');

    expect(screen.getByText('No snapshots yet')).toBeOnTheScreen();
  });

  it('shows a skeleton while the snapshots load', async () => {
    const { connection } = await openSnapshots();
    await pickSnapshots(9);
    jest.spyOn(connection, 'getAllAsync').mockReturnValue(new Promise(() => undefined));

    await pressButton('Compare with now');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('reports a damaged snapshot', async () => {
    const { connection } = await openSnapshots();
    await connection.execAsync("UPDATE snapshots SET body = '{'");
    await pickSnapshots(9);

    await pressButton('Compare with now');

    expect(screen.getByText('A snapshot could not be read from this phone.')).toBeOnTheScreen();
  });
});
