import type { Session } from '../../storage/sessionStorage';
import type { RootState } from '../types';

export function selectSession(state: RootState): Session | null {
  return state.account.session.current;
}

export function selectIsSignedIn(state: RootState): boolean {
  return selectSession(state) !== null;
}

export function selectToken(state: RootState): string | null {
  return selectSession(state)?.token ?? null;
}

export function selectEmail(state: RootState): string | null {
  return selectSession(state)?.email ?? null;
}
