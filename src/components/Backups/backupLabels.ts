import type { BackupEntry } from '../../api/backupsApi';
import { formatCount } from '../../utils/formatNumber';

const BYTES_PER_KILOBYTE = 1024;

/** No-break spaces keep each count beside its noun when the line wraps. */
export function describeBackupContents({ summary }: BackupEntry): string {
  return [
    formatCount(summary.villageCount, 'village'),
    formatCount(summary.snapshotCount, 'snapshot'),
  ]
    .map((part) => part.replace(' ', '\u00A0'))
    .join(' · ');
}

export function formatBackupSize({ sizeBytes }: BackupEntry): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / BYTES_PER_KILOBYTE).toFixed(1)} MB`;
}
