import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { catalog } from '../catalog/catalog';
import type { ItemLevel } from '../catalog/types';
import { resolveState } from '../village/resolveState';
import { createCopy, getLevel } from '../village/structures';
import { applyUnitLevels, listUnitLevels } from '../village/unitLevels';
import { getDefaultName, type VillagePatch, type VillageRecord } from '../village/villageRecord';
import { EMPTY_VILLAGE_STATE } from '../village/villageState';
import type { Profile } from './profile';

/** The game API serves cached profiles, so one can predate its `fetchedAt` by this much. */
const MAX_PROFILE_LAG_MS = minutesToMilliseconds(5);

/** A profile has names and no ids. Super troops, event units and unknown names are left out. */
function listProfileLevels(profile: Profile): ItemLevel[] {
  const levelByKey = new Map(
    profile.units.map((unit) => [`${unit.base}:${unit.name}`, unit.level]),
  );
  const structures = catalog.items.flatMap(({ gameId, base, name, temporary }) => {
    const level = levelByKey.get(`${base}:${name}`);
    return level && !temporary ? [{ ...createCopy(gameId, level), count: 1 }] : [];
  });
  return listUnitLevels({ ...EMPTY_VILLAGE_STATE, structures });
}

/** Lists the units whose level the profile changes. The newer of import and profile wins. */
export function listChangedUnits({ village, state }: VillageRecord, profile: Profile): ItemLevel[] {
  const importAgeMs = profile.fetchedAt - (village.importUpdatedAt ?? 0);
  if (importAgeMs < 0) {
    return [];
  }
  const resolvedState = resolveState(state, profile.fetchedAt);
  return listProfileLevels(profile).filter(({ gameId, level }) => {
    const knownLevel = getLevel(resolvedState, gameId);
    const hasTimer = state.timers.some((timer) => timer.gameId === gameId);
    const canBeOutdated = hasTimer || importAgeMs < MAX_PROFILE_LAG_MS;
    return level > knownLevel || (level < knownLevel && !canBeOutdated);
  });
}

export function createProfilePatch(record: VillageRecord, profile: Profile): VillagePatch {
  const { name, playerTag } = record.village;
  const village = {
    ...record.village,
    name: name === getDefaultName(playerTag) ? profile.name.trim() || name : name,
    townHall: profile.townHall,
    builderHall: profile.builderHall,
    clanTag: profile.clan?.tag ?? null,
    clanName: profile.clan?.name ?? null,
    profileUpdatedAt: profile.fetchedAt,
  };
  const changedUnits = listChangedUnits(record, profile);
  return changedUnits.length > 0
    ? { village, state: applyUnitLevels(record.state, changedUnits) }
    : { village };
}
