import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import dotenv from 'dotenv';
import { describe, expect, inject, it, onTestFinished } from 'vitest';
import { DEV_ENV } from '../dev/devEnv.js';
import { parseEnv } from '../src/env.js';
import { startListener } from '../src/http/listen.js';

const exampleVariables = dotenv.parse(await readFile('.env.example'));
const validVariables = { ...exampleVariables, ...DEV_ENV, PORT: '0', LISTEN_HOST: '127.0.0.1' };

function spawnEntry(path: string, variables: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--no-warnings', '--import', 'tsx', path], {
    env: { ...validVariables, ...variables },
  });
  onTestFinished(() => void child.kill());
  return child;
}

async function findClosedPort() {
  const listener = await startListener(
    { fetch: () => new Response() },
    { port: 0, host: '127.0.0.1' },
  );
  await listener.close();
  return listener.port;
}

describe('parseEnv', () => {
  it('has every variable in .env.example', () => {
    const env = parseEnv({ ...validVariables, GAME_API_TOKEN: 'key' });

    expect(Object.keys(env).sort()).toEqual(Object.keys(exampleVariables).sort());
  });

  it('treats a blank variable as unset', () => {
    expect(parseEnv({ ...validVariables, PORT: ' ' }).PORT).toBe(3000);
  });

  it('names an invalid variable without its value', () => {
    const parseInvalidEnv = () =>
      parseEnv({ ...validVariables, SMTP_URL: 'http://user:hunter2@mail' });

    expect(parseInvalidEnv).toThrow('SMTP_URL');
    expect(parseInvalidEnv).not.toThrow('hunter2');
  });
});

describe('the production entry', () => {
  it('exits with 1 and the name of a missing variable', async () => {
    const child = spawnEntry('src/index.ts', { AUTH_SECRET: '' });

    const [output, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);

    expect([exitCode, output]).toEqual([1, expect.stringContaining('AUTH_SECRET')]);
  });

  it('exits with 0 on SIGTERM', async () => {
    const child = spawnEntry('src/index.ts', { DATABASE_URL: inject('databaseUrl') });
    await once(child.stdout, 'data');

    child.kill('SIGTERM');

    expect(await once(child, 'exit')).toEqual([0, null]);
  });
});

describe('the dev entry', () => {
  it('says in one line that PostgreSQL is unreachable', async () => {
    const child = spawnEntry('dev/index.ts', {
      DATABASE_URL: `postgres://127.0.0.1:${await findClosedPort()}/buildkeep`,
    });

    expect(await text(child.stderr)).toMatch(
      /^The server did not start: cannot use PostgreSQL.*\n$/,
    );
  });
});
