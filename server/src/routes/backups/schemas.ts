import { z } from '@hono/zod-openapi';

const countSchema = z.int32().min(0);

export const backupIdSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .describe('Chosen by the client, such as a UUID, and unique within the account.');

export const backupSummarySchema = z
  .object({
    villageCount: countSchema,
    snapshotCount: countSchema,
    villages: z.array(z.object({ name: z.string().max(200), townHall: countSchema })).max(1000),
  })
  .openapi('BackupSummary');

const sharedFields = {
  id: backupIdSchema,
  formatVersion: z.int32().min(1),
  summary: backupSummarySchema,
};

export const backupSchema = z
  .object({
    ...sharedFields,
    data: z.record(z.string(), z.unknown()).describe("The app's JSON, opaque to the server."),
  })
  .openapi('Backup');

export const backupEntrySchema = z
  .object({
    ...sharedFields,
    createdAt: z.int(),
    sizeBytes: z.int().describe('The uncompressed size, which is the total for download progress.'),
  })
  .openapi('BackupEntry');

export const backupListSchema = z
  .object({ backups: z.array(backupEntrySchema), maxBackupCount: z.int() })
  .openapi('BackupList');

export type BackupEntry = z.infer<typeof backupEntrySchema>;
