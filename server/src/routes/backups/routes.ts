import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { createRoute, z, type OpenAPIHono } from '@hono/zod-openapi';
import { accepts } from 'hono/accepts';
import { every } from 'hono/combine';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import {
  BEARER_SECURITY,
  createRouter,
  describeError,
  describeJson,
  describeJsonBody,
} from '../../http/router.js';
import { limitBody } from '../../middleware/limitBody.js';
import { requireSession, type SessionMiddleware } from '../../middleware/requireSession.js';
import {
  findGzippedBody,
  insertBackup,
  listBackups,
  MAX_BACKUP_COUNT,
} from './backupRepository.js';
import { backupEntrySchema, backupIdSchema, backupListSchema, backupSchema } from './schemas.js';

const MAX_BACKUP_BYTES = 64 * 1024 * 1024;

/** Level 1 is several times faster than the default. Each chunk is one thread pool task. */
const ZLIB_OPTIONS = { level: 1, chunkSize: 256 * 1024 };

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

const uploadRoute = createRoute({
  method: 'post',
  path: '/backups',
  operationId: 'createBackup',
  summary: 'Store a backup, once per id',
  security: BEARER_SECURITY,
  request: { body: describeJsonBody(backupSchema, `At most ${MAX_BACKUP_BYTES} bytes.`) },
  responses: {
    200: describeJson(backupEntrySchema, 'The id is already stored. The first upload is kept.'),
    201: describeJson(backupEntrySchema, 'Stored.'),
    400: describeError('invalidRequest'),
    401: describeError('unauthorized'),
    409: describeError('backupLimitReached'),
    413: describeError('payloadTooLarge'),
    429: describeError('rateLimited'),
  },
});

const listRoute = createRoute({
  method: 'get',
  path: '/backups',
  operationId: 'listBackups',
  summary: "List the account's backups without their data",
  security: BEARER_SECURITY,
  responses: {
    200: describeJson(backupListSchema, 'Newest first.'),
    401: describeError('unauthorized'),
  },
});

const downloadRoute = createRoute({
  method: 'get',
  path: '/backups/{id}',
  operationId: 'getBackup',
  summary: 'Download a backup',
  security: BEARER_SECURITY,
  request: { params: z.object({ id: backupIdSchema }) },
  responses: {
    200: describeJson(backupSchema, 'The uploaded body, unchanged. Gzipped when accepted.'),
    401: describeError('unauthorized'),
    404: describeError('backupNotFound'),
    429: describeError('rateLimited'),
  },
});

const deleteRoute = createRoute({
  method: 'delete',
  path: '/backups/{id}',
  operationId: 'deleteBackup',
  summary: 'Delete a backup',
  security: BEARER_SECURITY,
  request: { params: z.object({ id: backupIdSchema }) },
  responses: {
    204: { description: 'The account no longer has this id, whether or not it had.' },
    400: describeError('invalidRequest'),
    401: describeError('unauthorized'),
  },
});

export function createBackupRouter(dependencies: Dependencies): OpenAPIHono {
  const { prisma, rateLimiter, clock } = dependencies;
  const middleware = requireSession(dependencies);
  const router = createRouter();

  const limitUploads: SessionMiddleware = async (context, next) => {
    await rateLimiter.consume('uploadsByAccount', context.get('session').accountId);
    await next();
  };
  // These run before the body is read, so that a refused upload costs no memory.
  const guardUpload: SessionMiddleware = every(
    middleware,
    limitUploads,
    limitBody(MAX_BACKUP_BYTES),
  );

  router.openapi({ ...uploadRoute, middleware: guardUpload }, async (context) => {
    const { accountId } = context.get('session');
    const { id, formatVersion, summary } = context.req.valid('json');
    const body = Buffer.from(await context.req.text());
    const entry = { id, formatVersion, summary, createdAt: clock.now(), sizeBytes: body.length };
    const result = await insertBackup(prisma, accountId, entry, await gzip(body, ZLIB_OPTIONS));
    return result.isNew ? context.json(result.entry, 201) : context.json(result.entry, 200);
  });

  router.openapi({ ...listRoute, middleware }, async (context) => {
    const backups = await listBackups(prisma, context.get('session').accountId);
    return context.json({ backups, maxBackupCount: MAX_BACKUP_COUNT }, 200);
  });

  // `router.openapi` requires a parsed value as the response, and this route sends stored bytes.
  router.openAPIRegistry.registerPath(downloadRoute);
  router.get(downloadRoute.getRoutingPath(), middleware, async (context) => {
    const { accountId } = context.get('session');
    await rateLimiter.consume('downloadsByAccount', accountId);
    const id = backupIdSchema.safeParse(context.req.param('id')).data;
    const gzippedBody = id && (await findGzippedBody(prisma, accountId, id));
    if (!gzippedBody) {
      throw new ApiError('backupNotFound', 'The account has no backup with this id');
    }
    const encoding = accepts(context, {
      header: 'Accept-Encoding',
      supports: ['gzip'],
      default: 'identity',
    });
    context.header('Content-Type', 'application/json');
    return encoding === 'gzip'
      ? context.body(gzippedBody, 200, { 'Content-Encoding': 'gzip' })
      : context.body(await gunzip(gzippedBody, ZLIB_OPTIONS));
  });

  router.openapi({ ...deleteRoute, middleware }, async (context) => {
    const { accountId } = context.get('session');
    await prisma.backup.deleteMany({ where: { accountId, id: context.req.valid('param').id } });
    return context.body(null, 204);
  });

  return router;
}
