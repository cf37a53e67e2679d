import { createRange, sumBy } from '../../utils/collections';
import { findItem, findLevel, getFirstLevel, getItem, getLastLevel } from '../catalog/catalog';
import type { GameItem } from '../catalog/types';
import { GEAR_UP_ITEMS, hasCompletedGearUp } from '../planner/gearUps';
import { createGearUpUpgrade, createUpgrade, type Upgrade } from '../planner/upgrade';
import { getTimerTarget } from '../planner/upgradeLabels';
import { listLevelChanges } from '../village/levelChanges';
import { countMergedCopies } from '../village/merges';
import { getStructures } from '../village/structures';
import type { Timer, VillageState } from '../village/villageState';
import { listJobs, type Job } from '../workers/jobs';
import type { UpgradeStep } from './upgradeEntry';

function createStep(item: GameItem, kind: UpgradeStep['kind'], reachedLevel: number): UpgradeStep {
  const level = kind === 'gearUp' ? 0 : reachedLevel;
  // A game update that adds a level removes the charges, which can then be bought again.
  const suffix = kind === 'supercharge' ? `-at-${getLastLevel(item)}` : '';
  return { stepKey: `${item.gameId}-${kind}-${level}${suffix}`, gameId: item.gameId, kind, level };
}

function findTimerStep(timer: Timer): UpgradeStep | undefined {
  const item = findItem(timer.gameId);
  return item && timer.kind !== 'weapon'
    ? createStep(item, timer.kind, getTimerTarget(timer).level)
    : undefined;
}

/** The first level of a unit, a module or a piece of equipment is granted, not bought. */
function isGrantedLevel({ gameId, kind, level }: UpgradeStep): boolean {
  const item = getItem(gameId);
  const isGranted =
    item.unlockedBy !== undefined || item.kind === 'module' || item.kind === 'equipment';
  return kind === 'level' && isGranted && level <= getFirstLevel(item);
}

/** Lists the steps that are running in either state or that differ between them. */
export function listAffectedSteps(before: VillageState, after: VillageState): UpgradeStep[] {
  const steps = [
    ...listLevelChanges(before, after).flatMap(({ item, kind, fromLevel, toLevel }) =>
      createRange(Math.abs(toLevel - fromLevel)).map((offset) =>
        createStep(item, kind, Math.max(fromLevel, toLevel) - offset),
      ),
    ),
    ...GEAR_UP_ITEMS.filter(
      (item) => hasCompletedGearUp(before, item) !== hasCompletedGearUp(after, item),
    ).map((item) => createStep(item, 'gearUp', 0)),
    ...[...before.timers, ...after.timers].flatMap((timer) => findTimerStep(timer) ?? []),
  ];
  return [...new Map(steps.map((step) => [step.stepKey, step])).values()].filter(
    (step) => !isGrantedLevel(step),
  );
}

/** Copies that a merge consumed have completed every level. */
export function countCompletedCopies(
  state: VillageState,
  { gameId, kind, level }: UpgradeStep,
): number {
  const structures = getStructures(state, gameId);
  switch (kind) {
    case 'gearUp':
      return Number(hasCompletedGearUp(state, getItem(gameId)));
    case 'supercharge':
      return sumBy(structures, (group) => (group.superchargeLevel >= level ? group.count : 0));
    case 'level':
      return (
        countMergedCopies(state, gameId) +
        sumBy(structures, (group) => (group.level >= level ? group.count : 0))
      );
  }
}

/** Lists the jobs that run `step`, soonest first. */
export function listStepJobs(state: VillageState, { gameId, stepKey }: UpgradeStep): Job[] {
  return listJobs(state).filter(
    ({ timer }) => timer.gameId === gameId && findTimerStep(timer)?.stepKey === stepKey,
  );
}

/** Returns undefined for a level that is newer than the catalog. */
export function findStepUpgrade(
  { gameId, kind, level }: UpgradeStep,
  copyIndex: number,
): Upgrade | undefined {
  const item = getItem(gameId);
  if (kind === 'gearUp') {
    return item.gearUp && createGearUpUpgrade(item, item.gearUp, level);
  }
  const row = kind === 'level' ? findLevel(item, level) : item.supercharges?.[level - 1];
  const copyPrice = kind === 'level' && level === 1 ? item.priceByCopy?.[copyIndex] : undefined;
  return row && createUpgrade(item, { ...row, ...copyPrice }, kind);
}
