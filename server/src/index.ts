import dotenv from 'dotenv';
import { createApp } from './app.js';
import { deleteExpiredRows } from './database.js';
import { createDependencies } from './dependencies.js';
import { EnvError, parseEnv, type Env } from './env.js';
import { startListener, waitForShutdownSignal } from './http/listen.js';
import { createLogger } from './logger.js';

const CLEANUP_INTERVAL_MS = 600_000;

async function runServer(env: Env): Promise<void> {
  const logger = createLogger(env.LOG_LEVEL);
  const dependencies = createDependencies(env, logger);
  const shutdownSignal = waitForShutdownSignal();
  const listener = await startListener(createApp(dependencies), {
    port: env.PORT,
    host: env.LISTEN_HOST,
  });
  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(dependencies.prisma, Date.now()).catch((error: unknown) =>
      logger.warn({ error }, 'expired rows not deleted'),
    );
  }, CLEANUP_INTERVAL_MS);
  logger.info({ port: listener.port }, 'listening');
  if (!env.GAME_API_TOKEN) {
    logger.warn('GAME_API_TOKEN is not set: profile and clan routes answer gameKeyMissing');
  }

  await shutdownSignal;
  logger.info('shutting down');
  clearInterval(cleanupTimer);
  await listener.close();
  await dependencies.close();
}

dotenv.config({ quiet: true });
try {
  await runServer(parseEnv(process.env));
} catch (error) {
  console.error(error instanceof EnvError ? error.message : error);
  process.exitCode = 1;
}
