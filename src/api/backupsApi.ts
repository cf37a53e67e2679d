import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { ApiClient, ApiResult } from './client';
import type { components } from './schema';

export type Backup = components['schemas']['Backup'];
export type BackupEntry = components['schemas']['BackupEntry'];
export type BackupList = components['schemas']['BackupList'];

export const MAX_BACKUP_MEGABYTES = 64;
const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
const TRANSFER_TIMEOUT_MS = minutesToMilliseconds(10);

/** `fraction` is from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

function getBackupUrl(id: string): string {
  return `/backups/${encodeURIComponent(id)}`;
}

export function fetchBackupList(api: ApiClient): Promise<ApiResult<BackupList>> {
  return api.sendRequest({ url: '/backups' });
}

export async function postBackup(
  api: ApiClient,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<ApiResult<BackupEntry>> {
  const body = JSON.stringify(backup);
  // Every character takes at least one byte, so the server would refuse this after a long upload.
  if (body.length > MAX_BACKUP_BYTES) {
    return { ok: false, failure: { kind: 'rejected', status: 413, code: 'payloadTooLarge' } };
  }
  return api.sendRequest({
    method: 'POST',
    url: '/backups',
    data: body,
    headers: { 'Content-Type': 'application/json' },
    // The default transform would parse the whole string again.
    transformRequest: [],
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

/** The result is untyped until `parseBackup` has validated it. */
export function fetchBackup(
  api: ApiClient,
  { id, sizeBytes }: BackupEntry,
  onProgress: ProgressListener,
  signal?: AbortSignal,
): Promise<ApiResult<unknown>> {
  return api.sendRequest({
    url: getBackupUrl(id),
    timeout: TRANSFER_TIMEOUT_MS,
    signal,
    onDownloadProgress: ({ loaded }) => onProgress(Math.min(1, loaded / sizeBytes)),
  });
}

export function sendBackupDeletion(api: ApiClient, id: string): Promise<ApiResult<void>> {
  return api.sendRequest({ method: 'DELETE', url: getBackupUrl(id) });
}
