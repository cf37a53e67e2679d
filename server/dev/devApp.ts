import { Hono, type Env } from 'hono';
import { cors } from 'hono/cors';
import { createApp } from '../src/app.js';
import type { Dependencies } from '../src/dependencies.js';
import type { SmtpInbox } from './smtpInbox.js';

function isSameHost(origin: string, requestUrl: string): boolean {
  return URL.canParse(origin) && new URL(origin).hostname === new URL(requestUrl).hostname;
}

/** Adds the inbox route, and CORS for the browser preview on another port of the same host. */
export function createDevApp(dependencies: Dependencies, inbox: SmtpInbox): Hono<Env> {
  const app = createApp(dependencies);
  const devApp = new Hono<Env>();
  devApp.use(cors({ origin: (origin, { req }) => (isSameHost(origin, req.url) ? origin : null) }));
  devApp.get('/dev/inbox', (context) => context.json(inbox.messages));
  devApp.all('*', (context) => app.fetch(context.req.raw, context.env));
  return devApp;
}
