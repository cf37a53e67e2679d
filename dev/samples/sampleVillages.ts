import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { GAME_IDS } from '../../src/domain/catalog/gameIds';
import type { WorkerType } from '../../src/domain/catalog/types';
import { assignHelper } from '../../src/domain/logging/assignHelper';
import { finishUpgrade, setRemainingWork, updateTimer } from '../../src/domain/logging/editTimer';
import { logBoost } from '../../src/domain/logging/logBoost';
import { setCopyLevel } from '../../src/domain/logging/setLevels';
import { startUpgrade } from '../../src/domain/logging/startUpgrade';
import { createDefaultContext } from '../../src/domain/planner/planningContext';
import { createCopy, getLevel } from '../../src/domain/village/structures';
import type { Playstyle } from '../../src/domain/village/village';
import type { VillageState } from '../../src/domain/village/villageState';
import { getWorkerKey } from '../../src/domain/workers/workers';
import type { VillageParameters } from './generateVillage';
import { createRandom } from './random';
import { startRandomUpgrades } from './simulatePlayer';

type StateEdit = (state: VillageState, now: number) => VillageState;

export interface SampleVillage extends VillageParameters {
  name: string;
  playerTag: string;
  playstyle: Playstyle;
  exportAgeMinutes: number;
  /** Applied before the latest export, so that the boards show every kind of row. */
  finalEdits: StateEdit[];
}

function getKey(workerType: WorkerType, workerIndex = 0): string {
  return getWorkerKey({ workerType, workerIndex, isGoblin: false });
}

/** Lowers a maxed item by one level and starts that level again. */
function restartLastLevel(gameId: number, workerIndex: number): StateEdit {
  return (state, now) => {
    const level = getLevel(state, gameId);
    const context = createDefaultContext(
      setCopyLevel(state, createCopy(gameId, level), level - 1),
      now,
    );
    return startUpgrade(context, `${gameId}-level-${level}`, {
      workerType: 'builder',
      workerIndex,
      isGoblin: false,
    });
  };
}

export const SAMPLE_VILLAGES: [SampleVillage, ...SampleVillage[]] = [
  {
    name: 'Northwatch',
    playerTag: '#2PQ8LYV90',
    playstyle: 'war',
    townHall: 19,
    builderHall: 10,
    builderCount: 6,
    deficit: 0.13,
    seed: 19,
    exportAgeMinutes: 12,
    finalEdits: [
      (state, now) => finishUpgrade(state, getKey('builder', 5), now),
      (state, now) => setRemainingWork(state, getKey('builder', 1), hoursToMilliseconds(9), now),
      (state, now) => logBoost(state, 'builderPotion', 1, now),
      (state, now) => assignHelper(state, getKey('lab'), true, now),
    ],
  },
  {
    name: 'Mossgate',
    playerTag: '#9GRJ02CUL',
    playstyle: 'balanced',
    townHall: 15,
    builderHall: 9,
    builderCount: 6,
    deficit: 0.4,
    seed: 15,
    exportAgeMinutes: 95,
    finalEdits: [
      (state) => updateTimer(state, getKey('builder'), { isGoblin: true }),
      (state, now) => startRandomUpgrades(state, now, createRandom(1)),
      (state, now) => assignHelper(state, getKey('builder', 2), true, now),
    ],
  },
  {
    name: 'Little Ford',
    playerTag: '#YC80V2QP',
    playstyle: 'farming',
    townHall: 12,
    builderHall: 7,
    builderCount: 5,
    deficit: 0.55,
    seed: 17,
    exportAgeMinutes: 600,
    finalEdits: [],
  },
  {
    name: 'Emberhold',
    playerTag: '#8LQ2RJ9CY',
    playstyle: 'trophy',
    townHall: 19,
    builderHall: 10,
    builderCount: 6,
    deficit: 0,
    seed: 18,
    exportAgeMinutes: 40,
    finalEdits: [
      restartLastLevel(GAME_IDS.archerQueen, 0),
      restartLastLevel(GAME_IDS.xBow, 1),
      restartLastLevel(GAME_IDS.airDefense, 2),
      restartLastLevel(GAME_IDS.spikyTower, 3),
    ],
  },
  {
    name: 'Pinewick',
    playerTag: '#QV29PGU8',
    playstyle: 'balanced',
    townHall: 9,
    builderHall: 5,
    builderCount: 4,
    deficit: 0.5,
    seed: 9,
    exportAgeMinutes: 5,
    finalEdits: [(state, now) => logBoost(state, 'clockTowerPotion', 1, now)],
  },
];
