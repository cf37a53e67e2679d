import type { Backup, PrismaClient } from '../../generated/prisma/client.js';
import { ApiError } from '../../http/errors.js';
import { backupSummarySchema, type BackupEntry } from './schemas.js';

export const MAX_BACKUP_COUNT = 30;

function convertRow(row: Omit<Backup, 'gzippedBody'>): BackupEntry {
  return {
    id: row.id,
    formatVersion: row.formatVersion,
    summary: backupSummarySchema.parse(row.summary),
    createdAt: row.createdAt.getTime(),
    sizeBytes: row.sizeBytes,
  };
}

export async function listBackups(prisma: PrismaClient, accountId: string): Promise<BackupEntry[]> {
  const rows = await prisma.backup.findMany({
    where: { accountId },
    omit: { gzippedBody: true },
    orderBy: [{ createdAt: 'desc' }, { id: 'asc' }],
  });
  return rows.map(convertRow);
}

/** When the account already has `entry.id`, returns the stored entry and changes nothing. */
export function insertBackup(
  prisma: PrismaClient,
  accountId: string,
  entry: BackupEntry,
  gzippedBody: Uint8Array<ArrayBuffer>,
): Promise<{ entry: BackupEntry; isNew: boolean }> {
  return prisma.$transaction(async (transaction) => {
    // The row lock serializes an account's uploads, which makes the id and count checks exact.
    const lockedRowCount =
      await transaction.$executeRaw`SELECT FROM accounts WHERE id = ${accountId}::uuid FOR NO KEY UPDATE`;
    if (lockedRowCount === 0) {
      throw new ApiError('unauthorized', 'The account was deleted during the upload');
    }
    const existingRow = await transaction.backup.findUnique({
      where: { accountId_id: { accountId, id: entry.id } },
      omit: { gzippedBody: true },
    });
    if (existingRow) {
      return { entry: convertRow(existingRow), isNew: false };
    }
    if ((await transaction.backup.count({ where: { accountId } })) >= MAX_BACKUP_COUNT) {
      throw new ApiError('backupLimitReached', `An account keeps ${MAX_BACKUP_COUNT} backups`);
    }
    await transaction.backup.create({
      data: { ...entry, accountId, createdAt: new Date(entry.createdAt), gzippedBody },
      select: { id: true },
    });
    return { entry, isNew: true };
  });
}

export async function findGzippedBody(
  prisma: PrismaClient,
  accountId: string,
  id: string,
): Promise<Uint8Array<ArrayBuffer> | undefined> {
  const row = await prisma.backup.findUnique({
    where: { accountId_id: { accountId, id } },
    select: { gzippedBody: true },
  });
  return row?.gzippedBody;
}
