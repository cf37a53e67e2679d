import { z } from 'zod';
import { accountPlanSchema } from '../domain/plan/userPlan';
import type { Services } from '../services/services';
import { readStoredValue, writeStoredValue } from './storedValue';

const ACCOUNT_KEY = 'account';

const accountSchema = z.object({ email: z.string(), plan: accountPlanSchema });

/** The token is kept in the secure store, and the rest in the key-value storage. */
export type Session = z.infer<typeof accountSchema> & { token: string };

export async function readSession({
  tokenStore,
  keyValueStorage,
}: Services): Promise<Session | null> {
  const account = await readStoredValue(keyValueStorage, ACCOUNT_KEY, accountSchema);
  const token = account && (await tokenStore.getToken());
  return token ? { ...account, token } : null;
}

export function writeAccount(
  { keyValueStorage }: Services,
  { email, plan }: Session,
): Promise<void> {
  return writeStoredValue(keyValueStorage, ACCOUNT_KEY, { email, plan });
}

export async function writeSession(services: Services, session: Session): Promise<void> {
  await services.tokenStore.setToken(session.token);
  await writeAccount(services, session);
}

/** Either deletion alone ends the session, so one failure does not prevent the other. */
export async function clearSession({ tokenStore, keyValueStorage }: Services): Promise<void> {
  await Promise.allSettled([tokenStore.clearToken(), keyValueStorage.removeItem(ACCOUNT_KEY)]);
}
