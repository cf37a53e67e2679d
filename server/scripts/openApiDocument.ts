import { createApp } from '../src/app.js';
import { createDependencies } from '../src/dependencies.js';
import { parseEnv } from '../src/env.js';
import { createLogger } from '../src/logger.js';

/** The routes are only described, so nothing connects to these addresses. */
const PLACEHOLDER_ENV = {
  DATABASE_URL: 'postgres://unused.invalid',
  SMTP_URL: 'smtp://unused.invalid',
  MAIL_FROM: 'unused@unused.invalid',
  AUTH_SECRET: '0'.repeat(32),
};

export function createOpenApiJson(): string {
  const app = createApp(createDependencies(parseEnv(PLACEHOLDER_ENV), createLogger('silent')));
  const document = app.getOpenAPI31Document({
    openapi: '3.1.0',
    info: {
      title: 'Buildkeep API',
      version: '1.0.0',
      description: 'Instants are epoch milliseconds. Every failure has the ErrorBody shape.',
    },
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}
