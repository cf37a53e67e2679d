import { memoizeByReference } from '../../utils/memoizeByReference';
import { getFirstLevel } from '../catalog/catalog';
import type {
  GameItem,
  GameLevel,
  GearUp,
  ItemLevel,
  MergeInput,
  Price,
  WorkerType,
} from '../catalog/types';

/** One copy gaining one level, gear-up or supercharge, at its undiscounted price. */
export interface Upgrade extends Price {
  item: GameItem;
  kind: 'level' | 'gearUp' | 'supercharge';
  /** The level or charge reached. For a gear-up, the unchanged level of the copy. */
  level: number;
  workerType: WorkerType;
  /** Building levels that must be complete before the start. */
  requirements: ItemLevel[];
  mergeInputs: MergeInput[];
}

export function getWorkerType(item: GameItem): WorkerType {
  const isResearched = item.kind === 'troop' || item.kind === 'spell' || item.kind === 'siege';
  if (item.base === 'builder') {
    return isResearched ? 'starLab' : 'builderBaseBuilder';
  }
  if (item.kind === 'pet') {
    return 'petHouse';
  }
  return isResearched ? 'lab' : 'builder';
}

export function createUpgrade(item: GameItem, row: GameLevel, kind: Upgrade['kind']): Upgrade {
  const requirements = item.unlockedBy ? [item.unlockedBy] : [];
  if (item.facilityId !== undefined && row.facilityLevel !== undefined) {
    requirements.push({ gameId: item.facilityId, level: row.facilityLevel });
  }
  return {
    item,
    kind,
    level: row.level,
    cost: row.cost,
    currency: row.currency,
    seconds: row.seconds,
    workerType: getWorkerType(item),
    requirements,
    mergeInputs: row.mergeInputs ?? [],
  };
}

export function createGearUpUpgrade(item: GameItem, gearUp: GearUp, level: number): Upgrade {
  return {
    item,
    kind: 'gearUp',
    level,
    cost: gearUp.cost,
    currency: gearUp.currency,
    seconds: gearUp.seconds,
    workerType: 'builderBaseBuilder',
    requirements: [gearUp.builderBaseRequirement],
    mergeInputs: [],
  };
}

const listAllLevelUpgrades = memoizeByReference((item: GameItem) =>
  item.levels.map((row) => createUpgrade(item, row, 'level')),
);

/** Lists the upgrades that take a copy from `fromLevel` to `toLevel`. */
export function listLevelUpgrades(item: GameItem, fromLevel: number, toLevel: number): Upgrade[] {
  const offset = getFirstLevel(item) - 1;
  return listAllLevelUpgrades(item).slice(
    Math.max(0, fromLevel - offset),
    Math.max(0, toLevel - offset),
  );
}

/** Equal for the same upgrade of interchangeable copies. An item has only one gear-up. */
export function getUpgradeKey({ item, kind, level }: Upgrade): string {
  return kind === 'gearUp' ? `${item.gameId}-${kind}` : `${item.gameId}-${kind}-${level}`;
}

export function isTemporaryUpgrade({ item, kind }: Pick<Upgrade, 'item' | 'kind'>): boolean {
  return kind === 'supercharge' || item.temporary;
}
