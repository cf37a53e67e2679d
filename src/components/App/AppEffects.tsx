import { useAccountSync } from '../../hooks/useAccountSync';
import { useClockSync } from '../../hooks/useClockSync';
import { useImportOnOpen } from '../../hooks/useImportOnOpen';
import { useReminderSync } from '../../hooks/useReminderSync';

/** Runs the app-wide listeners. It mounts once navigation is ready, so they can navigate. */
export function AppEffects(): null {
  useClockSync();
  useAccountSync();
  useReminderSync();
  useImportOnOpen();
  return null;
}
