import type { Village } from '../village/village';
import type { BackupData, BackupVillage } from './backupData';

export interface RestoredVillage {
  source: BackupVillage;
  /** The local village with the same tag, or null when the restore adds the village. */
  replaced: Village | null;
  active: boolean;
}

export interface RestorePreview {
  restored: RestoredVillage[];
  /** Local villages that the backup lacks. */
  kept: Village[];
}

/** A replaced village keeps its `active` flag. Added villages are active while slots are free. */
export function createRestorePreview(
  data: BackupData,
  localVillages: Village[],
  freeSlotCount: number,
): RestorePreview {
  const localByTag = new Map(localVillages.map((village) => [village.playerTag, village]));
  const activeAdditions = data.villages
    .filter(({ village }) => village.active && !localByTag.has(village.playerTag))
    .slice(0, freeSlotCount);
  const restored = data.villages.map((source) => {
    const replaced = localByTag.get(source.village.playerTag) ?? null;
    return { source, replaced, active: replaced?.active ?? activeAdditions.includes(source) };
  });
  const kept = localVillages.filter(
    (village) => !restored.some(({ replaced }) => replaced === village),
  );
  return { restored, kept };
}

export function hasNewerLocalImport({ source, replaced }: RestoredVillage): boolean {
  return (replaced?.importUpdatedAt ?? 0) > (source.village.importUpdatedAt ?? 0);
}
