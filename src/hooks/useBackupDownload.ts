import { useEffect, useState } from 'react';
import type { BackupEntry } from '../api/backupsApi';
import type { BackupResult } from '../storage/backup/backupFormat';
import { downloadBackup } from '../store/backups/restoreThunks';
import { useAppDispatch } from '../store/hooks';

interface BackupDownload {
  /** Null during the download. */
  result: BackupResult | null;
  fraction: number;
  retryDownload: () => void;
}

/** Leaving the screen cancels the download. */
export function useBackupDownload(entry: BackupEntry): BackupDownload {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<BackupResult | null>(null);
  const [fraction, setFraction] = useState(0);
  const isPending = result === null;

  useEffect(() => {
    if (!isPending) {
      return;
    }
    const controller = new AbortController();
    void dispatch(downloadBackup(entry, setFraction, controller.signal)).then((nextResult) => {
      if (!controller.signal.aborted) {
        setResult(nextResult);
      }
    });
    return () => controller.abort();
  }, [dispatch, entry, isPending]);

  function retryDownload(): void {
    setFraction(0);
    setResult(null);
  }

  return { result, fraction, retryDownload };
}
