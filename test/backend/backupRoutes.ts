import { createErrorReply } from './accountRoutes';

export function createBackupRoutes(getNow: () => number) {
  const limits = { maxBackupCount: 30, maxBackupBytes: 64 * 1024 * 1024 };

  const sessionRoutes = {
    'POST /backups': ({ account, body }) => {
      const sizeBytes = Buffer.byteLength(body);
      if (sizeBytes > limits.maxBackupBytes) {
        return createErrorReply(413, 'payloadTooLarge');
      }
      const { id, formatVersion, summary } = JSON.parse(body);
      const existing = account.backups.find(({ entry }) => entry.id === id);
      if (existing) {
        return { status: 200, data: existing.entry };
      }
      if (account.backups.length >= limits.maxBackupCount) {
        return createErrorReply(409, 'backupLimitReached');
      }
      const entry = { id, formatVersion, summary, createdAt: getNow(), sizeBytes };
      account.backups.unshift({ entry, body });
      return { status: 201, data: entry };
    },
    'GET /backups': ({ account }) => ({
      status: 200,
      data: {
        backups: account.backups.map(({ entry }) => entry),
        maxBackupCount: limits.maxBackupCount,
      },
    }),
    'GET /backups/:id': ({ account, id }) => {
      const backup = account.backups.find(({ entry }) => entry.id === id);
      return backup ? { status: 200, text: backup.body } : createErrorReply(404, 'backupNotFound');
    },
    'DELETE /backups/:id': ({ account, id }) => {
      account.backups = account.backups.filter(({ entry }) => entry.id !== id);
      return { status: 204 };
    },
  };

  return { limits, sessionRoutes };
}
