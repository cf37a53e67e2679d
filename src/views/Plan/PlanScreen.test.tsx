import { screen } from '@testing-library/react-native';
import { createSignedInDevice, createVillageExports, EMAIL } from '../../../test/accounts';
import { openTab, pressButton, renderApp, returnToApp } from '../../../test/renderApp';
import { openTestStore } from '../../../test/testDevice';
import { DAY_MS, NOW } from '../../../test/villages';
import { deviceBilling } from '../../services/device/deviceBilling';
import { startTrial } from '../../store/account/planThunks';

async function openMore(billing = undefined) {
  const device = await createSignedInDevice();
  device.services.billing = billing ?? device.services.billing;
  await renderApp({ device });
  await openTab('More');
  return device;
}

async function endTrialWithSixVillages() {
  const { store, device } = await openTestStore({ device: await createSignedInDevice() });
  await store.dispatch(startTrial());
  await renderApp({ device, villages: createVillageExports(6) });
  await returnToApp(device, 14 * DAY_MS);
}

describe('plan and trial', () => {
  it('check 11: starting the trial makes the limit 20 and ends it in 14 days', async () => {
    const device = await openMore();

    await pressButton('Start free trial');

    expect(screen.getByText('Premium trial · 0 of 20 villages')).toBeOnTheScreen();
    expect(screen.getByText('14d left')).toBeOnTheScreen();
    expect(device.backend.accounts.get(EMAIL).trialEndsAt).toBe(NOW + 14 * DAY_MS);
  });

  it('asks which villages stay active when the trial ends', async () => {
    await endTrialWithSixVillages();

    expect(screen.getByText('5 of 5 chosen')).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox')).toHaveLength(6);
  });

  it('reactivates a read-only village when Premium is bought', async () => {
    await endTrialWithSixVillages();
    await pressButton('Keep these active');
    await openTab('More');
    await pressButton('Plan and active villages');

    await pressButton(/^Annual/);

    expect(screen.getByText('6 of 20')).toBeOnTheScreen();
  });

  it('keeps the plan after a contribution', async () => {
    await openMore();
    await pressButton('Support the app');

    await pressButton(/^A generous tip/);
    await pressButton('Back');

    expect(screen.getByText('Thank you for supporting Buildkeep')).toBeOnTheScreen();
    expect(screen.getByText('Free account · 0 of 5 villages')).toBeOnTheScreen();
  });

  it.each(['Plan and active villages', 'Support the app'])(
    'says on "%s" that production purchases are not open',
    async (rowTitle) => {
      await openMore(deviceBilling);

      await pressButton(rowTitle);

      expect(screen.getByText('Purchases are not open yet.')).toBeOnTheScreen();
    },
  );
});
