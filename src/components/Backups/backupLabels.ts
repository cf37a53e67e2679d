import type { BackupEntry } from '../../api/backupsApi';
import { formatCount } from '../../utils/formatNumber';
import { preventWrapping } from '../../utils/preventWrapping';

const BYTES_PER_KILOBYTE = 1024;

export function describeBackupContents({ summary }: BackupEntry): string {
  return [
    formatCount(summary.villageCount, 'village'),
    formatCount(summary.snapshotCount, 'snapshot'),
  ]
    .map(preventWrapping)
    .join(' · ');
}

export function formatBackupSize({ sizeBytes }: BackupEntry): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / BYTES_PER_KILOBYTE).toFixed(1)} MB`;
}
