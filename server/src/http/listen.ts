import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Server } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Env, Hono } from 'hono';

const DRAIN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface Listener {
  port: number;
  /** Refuses new connections and waits up to DRAIN_TIMEOUT_MS for requests in flight. */
  close(): Promise<void>;
}

export function getListeningPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`server must listen on a TCP port, received ${address}`);
  }
  return address.port;
}

export async function startListener(
  app: Pick<Hono<Env>, 'fetch'>,
  options: { port: number; host?: string },
): Promise<Listener> {
  const handleRequest = getRequestListener(app.fetch);
  const server = createServer((request, response) => void handleRequest(request, response));
  await once(server.listen(options), 'listening');
  return {
    port: getListeningPort(server),
    async close() {
      // A keep-alive connection stays open after its last response unless it is closed here.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
    },
  };
}

export async function waitForShutdownSignal(): Promise<void> {
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
}
