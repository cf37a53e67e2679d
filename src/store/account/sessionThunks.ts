import {
  postCodeRequest,
  postSignOut,
  postVerification,
  sendAccountDeletion,
} from '../../api/accountApi';
import { clearSession, writeSession } from '../../storage/sessionStorage';
import { resetCloudSynced } from '../backups/backupListThunks';
import { noticeShown, type Notice } from '../noticeSlice';
import { updatePreferences } from '../preferencesSlice';
import type { AppThunk } from '../types';
import { describeFailure } from './failureMessages';
import { sessionEnded, sessionStarted } from './sessionSlice';

/** Resolves to the message for the player, or to null on success. */
type FormThunk = AppThunk<Promise<string | null>>;

export function requestSignInCode(email: string): FormThunk {
  return async (_dispatch, _getState, { api }) => {
    const result = await postCodeRequest(api, { email });
    return result.ok ? null : describeFailure(result.failure);
  };
}

export function verifySignInCode(email: string, code: string): FormThunk {
  return async (dispatch, _getState, { api, services }) => {
    const result = await postVerification(api, { email, code });
    if (!result.ok) {
      return describeFailure(result.failure);
    }
    try {
      await writeSession(services, result.data);
    } catch {
      return 'This phone could not save your sign-in. Check your free storage, then send a new code.';
    }
    dispatch(sessionStarted(result.data));
    await dispatch(updatePreferences({ hasOnboarded: true }));
    return null;
  };
}

/** Returns to guest mode. No village data is deleted. */
export function endSession(notice: Notice): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(sessionEnded());
    dispatch(noticeShown(notice));
    await clearSession(services);
  };
}

/** Does not wait for the server: a token that could not be revoked expires there by itself. */
export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { api }) => {
    void postSignOut(api);
    return dispatch(endSession({ message: 'Signed out' }));
  };
}

export function deleteAccount(): FormThunk {
  return async (dispatch, _getState, { api }) => {
    const result = await sendAccountDeletion(api);
    if (!result.ok) {
      return describeFailure(result.failure);
    }
    await dispatch(resetCloudSynced([]));
    await dispatch(endSession({ message: 'Account and backups deleted' }));
    return null;
  };
}
