import { CREATE_VILLAGES } from './001-villages';
import { CREATE_ARMIES } from './002-armies';
import { CREATE_REMINDERS } from './003-reminders';
import { CREATE_HISTORY } from './004-history';
import { CREATE_PROFILES } from './005-profiles';

/** `PRAGMA user_version` counts the applied entries. Append only; never edit a released one. */
export const MIGRATIONS = [
  CREATE_VILLAGES,
  CREATE_ARMIES,
  CREATE_REMINDERS,
  CREATE_HISTORY,
  CREATE_PROFILES,
];
