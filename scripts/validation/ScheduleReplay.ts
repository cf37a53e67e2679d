// Replays a schedule under the game's rules. It imports only data and types, so that a fault in the
// planner's code cannot hide in its own check.
import { catalog } from '../../src/domain/catalog/catalog';
import { HALL_IDS } from '../../src/domain/catalog/gameIds';
import type { Base, GameItem, GameLevel } from '../../src/domain/catalog/types';
import type { Structure, Timer } from '../../src/domain/village/villageState';

export interface ReplayCopy {
  gameId: number;
  /** `level` and `gearedUp` apply from `idleAt`; before it the copy is at `previousLevel`. */
  level: number;
  previousLevel: number;
  gearedUp: boolean;
  idleAt: number;
  isMerged: boolean;
}

export interface ReplayStep {
  item: GameItem;
  isGearUp: boolean;
  level: number;
  startsAt: number;
  finishesAt: number;
}

export class ScheduleReplay {
  readonly copies: ReplayCopy[];
  readonly violations: string[] = [];

  constructor(structures: Structure[]) {
    this.copies = structures.flatMap(({ gameId, level, gearedUp, count }) =>
      Array.from({ length: count }, () => ({
        gameId,
        level,
        previousLevel: level,
        gearedUp,
        idleAt: 0,
        isMerged: false,
      })),
    );
  }

  listCopies(gameId: number): ReplayCopy[] {
    return this.copies.filter((copy) => copy.gameId === gameId);
  }

  getLevel(gameId: number, instant: number): number {
    return Math.max(
      0,
      ...this.listCopies(gameId).map((copy) =>
        copy.idleAt <= instant ? copy.level : copy.previousLevel,
      ),
    );
  }

  getHallLevel(base: Base): number {
    return this.getLevel(HALL_IDS[base], 0);
  }

  addRunningTimer(timer: Timer, finishesAt: number): void {
    const copy = this.listCopies(timer.gameId).find(
      ({ level, gearedUp, idleAt }) =>
        level === timer.level && gearedUp === timer.gearedUp && idleAt === 0,
    );
    if (copy) {
      copy.idleAt = finishesAt;
      copy.level += timer.kind === 'level' ? 1 : 0;
      copy.gearedUp ||= timer.kind === 'gearUp';
    }
  }

  addCopy(item: GameItem): ReplayCopy {
    const level = item.unlockedBy ? (item.levels[0]?.level ?? 1) : 0;
    const copy = {
      gameId: item.gameId,
      level,
      previousLevel: 0,
      gearedUp: false,
      idleAt: 0,
      isMerged: false,
    };
    this.copies.push(copy);
    return copy;
  }

  /** `isNeededLater` keeps a merge from taking a copy that a later step upgrades. */
  applyStep(
    step: ReplayStep,
    copy: ReplayCopy,
    isNeededLater: (copy: ReplayCopy) => boolean,
  ): void {
    this.checkRule(step, 'copy is idle', copy.idleAt <= step.startsAt && !copy.isMerged);
    const row = step.item.levels.find(({ level }) => level === step.level);
    this.checkRule(step, 'level exists', row !== undefined);
    if (step.isGearUp) {
      this.checkGearUp(step, copy);
    } else if (row) {
      this.checkLevel(step, copy, row);
      this.consumeInputs(step, row, isNeededLater);
    }
    Object.assign(copy, {
      previousLevel: copy.level,
      level: step.level,
      idleAt: step.finishesAt,
      gearedUp: copy.gearedUp || step.isGearUp,
    });
  }

  /** Reports every permanent item that has not reached the hall's count and level. */
  checkCompletion(base: Base, exemptIds: number[]): void {
    const hall = this.getHallLevel(base);
    for (const item of catalog.items.filter((entry) => entry.base === base && !entry.temporary)) {
      const rows = item.levels.filter((row) => row.thRequired <= hall);
      if (
        ['hall', 'wall', 'equipment', 'helper'].includes(item.group) ||
        exemptIds.includes(item.gameId) ||
        !rows[0]
      ) {
        continue;
      }
      const copies = this.listCopies(item.gameId);
      const isOptional = rows[0].currency === 'gems' || (item.unlockedBy && rows.length === 1);
      const lacksCopy = !isOptional && copies.length < (item.countByHall?.[hall - 1] ?? 1);
      const lacksLevel = copies.some(
        (copy) => !copy.isMerged && rows.some((row) => row.level > copy.level),
      );
      if (lacksCopy || lacksLevel) {
        this.violations.push(`${item.name} (${item.gameId}) is incomplete`);
      }
    }
  }

  checkRule(step: ReplayStep, rule: string, isMet: boolean): void {
    if (!isMet) {
      this.violations.push(`${step.item.name} ${step.level} at ${step.startsAt} breaks: ${rule}`);
    }
  }

  private checkLevel(step: ReplayStep, copy: ReplayCopy, row: GameLevel): void {
    const { item, startsAt } = step;
    const hall = this.getHallLevel(item.base);
    const copyCount = this.listCopies(item.gameId).length;
    const { seconds } = (step.level === 1 ? item.priceByCopy?.[copyCount - 1] : undefined) ?? row;
    this.checkRule(step, 'levels are consecutive', copy.level === step.level - 1);
    this.checkRule(step, 'duration', step.finishesAt - startsAt === seconds * 1000);
    this.checkRule(step, 'hall level', row.thRequired <= hall && item.group !== 'hall');
    this.checkRule(step, 'no gems', row.currency !== 'gems');
    this.checkRule(
      step,
      'copy limit',
      step.level > 1 || copyCount <= (item.countByHall?.[hall - 1] ?? 1),
    );
    this.checkRule(
      step,
      'facility level',
      this.getLevel(item.facilityId ?? 0, startsAt) >= (row.facilityLevel ?? 0),
    );
    this.checkRule(
      step,
      'unlock',
      this.getLevel(item.unlockedBy?.gameId ?? 0, startsAt) >= (item.unlockedBy?.level ?? 0),
    );
  }

  private checkGearUp(step: ReplayStep, copy: ReplayCopy): void {
    const { gearUp, gameId } = step.item;
    const requirement = gearUp?.builderBaseRequirement;
    this.checkRule(
      step,
      'own level',
      copy.level === step.level && copy.level >= (gearUp?.requiredLevel ?? Infinity),
    );
    this.checkRule(
      step,
      'duration',
      step.finishesAt - step.startsAt === (gearUp?.seconds ?? 0) * 1000,
    );
    this.checkRule(step, 'one gear-up', !this.listCopies(gameId).some((other) => other.gearedUp));
    this.checkRule(
      step,
      'Builder Base level',
      this.getLevel(requirement?.gameId ?? 0, step.startsAt) >= (requirement?.level ?? 1),
    );
  }

  private consumeInputs(
    step: ReplayStep,
    row: GameLevel,
    isNeededLater: (copy: ReplayCopy) => boolean,
  ): void {
    for (const input of row.mergeInputs ?? []) {
      const inputs = this.listCopies(input.gameId)
        .filter((copy) => !copy.isMerged && copy.idleAt <= step.startsAt && !isNeededLater(copy))
        .filter((copy) => copy.level >= input.level && copy.gearedUp === input.gearedUp)
        .slice(0, input.count);
      this.checkRule(step, 'merge inputs', inputs.length === input.count);
      inputs.forEach((copy) => (copy.isMerged = true));
    }
  }

  /** Adds the inputs of the merges that the village had before the schedule. */
  addMergedInputs(): void {
    for (const result of [...this.copies]) {
      const rows = catalog.items.find(({ gameId }) => gameId === result.gameId)?.levels ?? [];
      const inputs = rows
        .filter((row) => row.level <= Math.max(1, result.level))
        .flatMap((row) => row.mergeInputs ?? []);
      for (const { gameId, level, gearedUp, count } of inputs) {
        this.copies.push(
          ...Array.from({ length: count }, () => ({
            gameId,
            level,
            previousLevel: level,
            gearedUp,
            idleAt: 0,
            isMerged: true,
          })),
        );
      }
    }
  }
}
