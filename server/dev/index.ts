import { parseArgs } from 'node:util';
import { createDependencies } from '../src/dependencies.js';
import { parseEnv } from '../src/env.js';
import { startListener, waitForShutdownSignal } from '../src/http/listen.js';
import { createLogger } from '../src/logger.js';
import { createDevApp } from './devApp.js';
import { DEV_ENV } from './devEnv.js';
import { createGameApiStandIn, STAND_IN_TOKEN } from './game-api/standIn.js';
import { dropDatabase, getLocalDatabaseUrl, prepareDatabase } from './localDatabase.js';
import { startSmtpInbox } from './smtpInbox.js';

/** `--e2e` serves loopback only, from an emptied database named after PORT, without rate limits. */
const isE2e = parseArgs({ options: { e2e: { type: 'boolean', default: false } } }).values.e2e;

function getErrorMessage(error: unknown): string {
  // A host with several addresses fails with one error for each.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return cause instanceof Error ? cause.message : String(cause);
}

async function openDevDatabase(): Promise<string> {
  const databaseUrl = getLocalDatabaseUrl(isE2e ? `buildkeep_e2e_${process.env.PORT}` : undefined);
  try {
    if (isE2e) {
      await dropDatabase(databaseUrl);
    }
    await prepareDatabase(databaseUrl);
    return databaseUrl;
  } catch (error) {
    throw new Error(
      `cannot use PostgreSQL at ${new URL(databaseUrl).host} (${getErrorMessage(error)}). Start it, or set DATABASE_URL in server/.env.`,
      { cause: error },
    );
  }
}

async function runDevServer(): Promise<void> {
  const databaseUrl = await openDevDatabase();
  const inbox = await startSmtpInbox(({ to, code }) =>
    console.log(`Sign-in code for ${to}: ${code}`),
  );
  const standIn = await startListener(createGameApiStandIn(Date), { port: 0, host: '127.0.0.1' });
  const standInEnv = {
    GAME_API_URL: `http://127.0.0.1:${standIn.port}`,
    GAME_API_TOKEN: STAND_IN_TOKEN,
  };
  const usesRealGameApi = Boolean(process.env.GAME_API_TOKEN) && !isE2e;
  const env = parseEnv({
    LOG_LEVEL: 'warn',
    LISTEN_HOST: isE2e ? '127.0.0.1' : undefined,
    ...process.env,
    ...DEV_ENV,
    ...(usesRealGameApi ? {} : standInEnv),
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.url,
  });
  const dependencies = createDependencies(env, createLogger(env.LOG_LEVEL));
  if (isE2e) {
    dependencies.rateLimiter = { consume: () => Promise.resolve() };
  }
  const app = createDevApp(dependencies, inbox);
  const listener = await startListener(app, { port: env.PORT, host: env.LISTEN_HOST });
  console.log(`Server ready at http://localhost:${listener.port}. Sign-in codes appear here.`);

  await waitForShutdownSignal();
  await listener.close();
  await Promise.all([dependencies.close(), inbox.close(), standIn.close()]);
}

try {
  await runDevServer();
} catch (error) {
  console.error(`The server did not start: ${getErrorMessage(error)}`);
  process.exit(1);
}
