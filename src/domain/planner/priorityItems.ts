import { getArea } from '../catalog/areas';
import { catalog } from '../catalog/catalog';
import type { GameItem } from '../catalog/types';
import { countUnbuiltCopies } from '../village/merges';
import { countCopies, getHallLevel } from '../village/structures';
import type { VillageState } from '../village/villageState';
import { CATEGORY_BY_WORKER_TYPE, type Category } from './priority';
import { getWorkerType } from './upgrade';

/** Ignores case, spaces and punctuation, so that "pekka" finds P.E.K.K.A and "x bow" the X-Bow. */
function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s.'’-]/g, '');
}

function isAvailable(state: VillageState, item: GameItem): boolean {
  const isHallUnknown = getHallLevel(state, item.base) === 0;
  return isHallUnknown || countCopies(state, item.gameId) + countUnbuiltCopies(state, item) > 0;
}

/** Lists the village's items that take a weight: those of `category`, or all matches of `query`. */
export function listPriorityItems(
  state: VillageState,
  category: Category,
  query: string,
): GameItem[] {
  const normalizedQuery = normalizeName(query);
  return catalog.items
    .filter((item) => (getArea(item) !== null || item.group === 'hall') && isAvailable(state, item))
    .filter((item) =>
      normalizedQuery === ''
        ? CATEGORY_BY_WORKER_TYPE[getWorkerType(item)] === category
        : normalizeName(item.name).includes(normalizedQuery),
    );
}
