import { millisecondsInSecond } from 'date-fns/constants';
import type { Base } from '../catalog/types';
import { getEffectivePrice } from '../costs/effectivePrice';
import { describeRequirement } from '../planner/lockReasons';
import type { PlanningContext } from '../planner/planningContext';
import { getWeight } from '../planner/priority';
import { listRemainingChains } from '../planner/remainingUpgrades';
import { findSixthBuilderLock } from '../planner/sixthBuilder';
import type { Upgrade } from '../planner/upgrade';
import type { UpgradeChain } from '../planner/upgradeChains';
import { describeTarget, getUpgradeTarget } from '../planner/upgradeLabels';
import type { RankedUpgrade } from '../planner/upgradeQueues';
import { getLevel } from '../village/structures';
import { calculateFinishTime } from '../workers/finishTime';

/** One remaining upgrade in the dependency graph. */
export interface Task extends RankedUpgrade {
  chain: UpgradeChain;
  /** The earliest start that running timers allow. */
  releasedAt: number;
  predecessors: Task[];
  successors: Task[];
  /** This task's duration plus the longest path through its successors. */
  pathMs: number;
  /** Set when a requirement cannot be met within this base's schedule. */
  blockReason: string | null;
}

export interface BlockedUpgrade {
  upgrade: Upgrade;
  reason: string;
}

export interface TaskGraph {
  /** In topological order. */
  tasks: Task[];
  blocked: BlockedUpgrade[];
}

/** A chain's tasks, and when its running timer ends. */
interface ChainTasks {
  chain: UpgradeChain;
  idleAt: number;
  tasks: Task[];
}

function addDependency(task: Task, predecessor: Task | undefined, releasedAt: number): void {
  task.releasedAt = Math.max(task.releasedAt, releasedAt);
  // A pet's unlock and its level can both require the same Pet House level.
  if (predecessor && !task.predecessors.includes(predecessor)) {
    task.predecessors.push(predecessor);
    predecessor.successors.push(task);
  }
}

function createChainTasks(chain: UpgradeChain, context: PlanningContext): ChainTasks {
  const { state, settings, now } = context;
  const idleAt = chain.timer ? calculateFinishTime(state, chain.timer) : now;
  const weight = getWeight(chain.item, context);
  const tasks: Task[] = [];
  for (const upgrade of chain.upgrades) {
    const task: Task = {
      upgrade,
      price: getEffectivePrice(upgrade, settings, now),
      weight,
      chain,
      releasedAt: now,
      predecessors: [],
      successors: [],
      pathMs: 0,
      blockReason: findSixthBuilderLock(state, upgrade),
    };
    addDependency(task, tasks[tasks.length - 1], idleAt);
    tasks.push(task);
  }
  return { chain, idleAt, tasks };
}

function linkRequirements(allChains: ChainTasks[], { state }: PlanningContext): void {
  // Every building that another item requires has a single copy.
  const chainsByGameId = new Map(allChains.map((entry) => [entry.chain.item.gameId, entry]));
  for (const task of allChains.flatMap((entry) => entry.tasks)) {
    for (const requirement of task.upgrade.requirements) {
      if (getLevel(state, requirement.gameId) >= requirement.level) {
        continue;
      }
      const provider = chainsByGameId.get(requirement.gameId);
      if (provider) {
        const providerTask = provider.tasks.find(
          ({ upgrade }) => upgrade.level === requirement.level,
        );
        addDependency(task, providerTask, provider.idleAt);
      } else {
        task.blockReason = describeRequirement(task.upgrade, requirement);
      }
    }
  }
}

function linkChainPredecessors(allChains: ChainTasks[]): void {
  for (const {
    chain,
    tasks: [firstTask],
  } of allChains) {
    if (firstTask && chain.predecessors.length > 0) {
      for (const input of allChains.filter((entry) => chain.predecessors.includes(entry.chain))) {
        addDependency(firstTask, input.tasks.at(-1), input.idleAt);
      }
    }
  }
}

/** Sorts topologically. A blocked task and everything that depends on it is left out. */
function sortTasks(tasks: Task[]): Set<Task> {
  const sorted = new Set(
    tasks.filter((task) => task.predecessors.length === 0 && !task.blockReason),
  );
  // A Set's iterator also visits the values added during iteration.
  for (const task of sorted) {
    for (const successor of task.successors) {
      if (!successor.blockReason && successor.predecessors.every((entry) => sorted.has(entry))) {
        sorted.add(successor);
      }
    }
  }
  return sorted;
}

function createBlockedUpgrade(task: Task, sorted: Set<Task>): BlockedUpgrade {
  const cause = task.predecessors.find((predecessor) => !sorted.has(predecessor)) ?? task;
  const reason = task.blockReason ?? `Waits for ${describeTarget(getUpgradeTarget(cause.upgrade))}`;
  return { upgrade: task.upgrade, reason };
}

/** Builds the graph of the base's remaining upgrades. Walls are instant and are not scheduled. */
export function buildTaskGraph(context: PlanningContext, base: Base): TaskGraph {
  const allChains = listRemainingChains(context.state, base)
    .filter((chain) => chain.item.kind !== 'wall' && (chain.timer || chain.upgrades.length > 0))
    .map((chain) => createChainTasks(chain, context));
  linkRequirements(allChains, context);
  linkChainPredecessors(allChains);

  const allTasks = allChains.flatMap((entry) => entry.tasks);
  const sorted = sortTasks(allTasks);
  for (const task of [...sorted].reverse()) {
    task.pathMs += task.price.seconds * millisecondsInSecond;
    for (const predecessor of task.predecessors) {
      predecessor.pathMs = Math.max(predecessor.pathMs, task.pathMs);
    }
  }
  const blockedTasks = allTasks.filter((task) => !sorted.has(task));
  return {
    tasks: [...sorted],
    blocked: blockedTasks.map((task) => createBlockedUpgrade(task, sorted)),
  };
}
