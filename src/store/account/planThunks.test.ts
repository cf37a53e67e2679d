import { EMAIL, openSignedInStore } from '../../../test/accounts';
import { openTestStore } from '../../../test/testDevice';
import { DAY_MS, NOW } from '../../../test/villages';
import { selectUserPlan } from './planSelectors';
import { startTrial } from './planThunks';

describe('startTrial', () => {
  it.each([
    [13, 'trial'],
    [14, 'free'],
  ])('after %d days, an offline launch has the %s tier', async (dayCount, expectedTier) => {
    const { store, device } = await openSignedInStore();
    await store.dispatch(startTrial());
    device.isOnline.setValue(false);
    device.clock.setValue(NOW + dayCount * DAY_MS);

    const relaunched = await openTestStore({ device });

    expect(selectUserPlan(relaunched.store.getState()).tier).toBe(expectedTier);
  });

  it('finds the trial on a retry after a dropped reply', async () => {
    const { store, device } = await openSignedInStore();
    device.backend.injectFault('POST /plan/trial', { drop: 'reply' });
    await store.dispatch(startTrial());

    await store.dispatch(startTrial());

    expect(selectUserPlan(store.getState()).tier).toBe('trial');
  });

  it('says that an account gets only one trial', async () => {
    const { store, device } = await openSignedInStore();
    device.backend.accounts.get(EMAIL).trialEndsAt = NOW - DAY_MS;

    await store.dispatch(startTrial());

    expect(store.getState().notice.current.message).toBe('This account has already had its trial.');
  });
});
