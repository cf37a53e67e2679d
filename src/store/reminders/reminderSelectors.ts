import { hasEnabledReminder } from '../../domain/reminders/reminder';
import type { VillageRecord } from '../../domain/village/villageRecord';
import { selectIsVillageActive } from '../account/villageAccess';
import type { RootState } from '../types';
import { selectVillageRecords } from '../villages/villageSelectors';

/** Selects the active villages with an enabled reminder. The array is new on every call. */
export function selectRemindedRecords(state: RootState): VillageRecord[] {
  return selectVillageRecords(state).filter(
    ({ village, reminders }) =>
      hasEnabledReminder(reminders) && selectIsVillageActive(state, village.id),
  );
}

export function selectNeedsPermission(state: RootState): boolean {
  return selectRemindedRecords(state).length > 0;
}
