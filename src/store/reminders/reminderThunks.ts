import { upsertReminder, type Reminder } from '../../domain/reminders/reminder';
import type { AppThunk } from '../types';
import { changeVillage } from '../villages/changeVillage';
import { permissionChecked, syncFailed } from './notificationsSlice';

/** `reminder` has no id when it is new. */
export function saveReminder(
  villageId: string,
  reminder: Omit<Reminder, 'id'> & { id?: string },
): AppThunk<Promise<boolean>> {
  return changeVillage(villageId, ({ reminders }, { createId }) => ({
    patch: { reminders: upsertReminder(reminders, { ...reminder, id: reminder.id ?? createId() }) },
    message: reminder.enabled ? 'Reminder saved' : 'Reminder turned off',
  }));
}

export function deleteReminder(villageId: string, reminderId: string): AppThunk<Promise<boolean>> {
  return changeVillage(villageId, ({ reminders }) => ({
    patch: { reminders: reminders.filter(({ id }) => id !== reminderId) },
    message: 'Daily session removed',
  }));
}

export function checkPermission({ canPrompt }: { canPrompt: boolean }): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { notifications } }) => {
    try {
      const permission = canPrompt
        ? notifications.requestPermission()
        : notifications.getPermission();
      dispatch(permissionChecked(await permission));
    } catch {
      dispatch(syncFailed());
    }
  };
}
