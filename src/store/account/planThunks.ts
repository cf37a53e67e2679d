import { fetchPlan, postTrial } from '../../api/accountApi';
import type { AccountPlan } from '../../domain/plan/userPlan';
import { writeAccount } from '../../storage/sessionStorage';
import { advanceClock } from '../clockSlice';
import { noticeShown } from '../noticeSlice';
import type { AppThunk } from '../types';
import { describeFailure, hasErrorCode } from './failureMessages';
import { selectAccountPlan } from './planSelectors';
import { sendSessionRequest } from './sessionRequest';
import { selectSession } from './sessionSelectors';
import { planReceived } from './sessionSlice';

function savePlan(plan: AccountPlan): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(advanceClock());
    dispatch(planReceived(plan));
    const session = selectSession(getState());
    if (session) {
      // After a failed write, the next launch uses the previous plan until it has fetched this one.
      await writeAccount(services, session).catch(() => undefined);
    }
  };
}

/** A failure keeps the cached plan. */
export function refreshPlan(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const result = await dispatch(sendSessionRequest(fetchPlan));
    if (result.ok) {
      await dispatch(savePlan(result.data));
    }
  };
}

export function startTrial(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const result = await dispatch(sendSessionRequest(postTrial));
    if (result.ok) {
      await dispatch(savePlan(result.data));
    } else if (hasErrorCode(result.failure, 'trialAlreadyUsed')) {
      // Another device, or a request whose reply was lost, may have just started it.
      await dispatch(refreshPlan());
    }
    const plan = selectAccountPlan(getState());
    if (plan?.tier === 'trial') {
      dispatch(
        noticeShown({ message: `Trial started. You have room for ${plan.villageLimit} villages.` }),
      );
    } else if (!result.ok) {
      dispatch(noticeShown({ message: describeFailure(result.failure), isError: true }));
    }
  };
}
