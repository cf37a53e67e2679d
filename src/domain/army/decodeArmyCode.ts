import type { ArmyContents, ArmyHero, ArmyUnit } from './army';

/** A code holds ids relative to the first catalog id of their kind. */
const ID_OFFSETS = {
  troop: 4_000_000,
  spell: 26_000_000,
  hero: 28_000_000,
  pet: 73_000_000,
  equipment: 90_000_000,
};

const HERO_SECTION_LETTER = 'h';
const UNIT_SECTIONS: Record<string, { field: 'units' | 'castleUnits'; idOffset: number }> = {
  u: { field: 'units', idOffset: ID_OFFSETS.troop },
  s: { field: 'units', idOffset: ID_OFFSETS.spell },
  i: { field: 'castleUnits', idOffset: ID_OFFSETS.troop },
  d: { field: 'castleUnits', idOffset: ID_OFFSETS.spell },
};

/** Every letter starts a section, except the four that occur inside an entry. */
const SECTION_START = /(?=[a-z])(?![empx])/;
const UNIT_ENTRY = /^([1-9]\d{0,2})x(\d{1,5})$/;
const HERO_ENTRY = /^(\d{1,5})(?:m(\d))?(?:p(\d{1,5}))?(?:e(\d{1,5}(?:_\d{1,5})?))?$/;
const AIR_MODE = '1';

function parseUnit(entry: string, idOffset: number): ArmyUnit | null {
  const [, count, id] = UNIT_ENTRY.exec(entry) ?? [];
  return id ? { gameId: idOffset + Number(id), count: Number(count) } : null;
}

function parseHero(entry: string): ArmyHero | null {
  const [, id, mode, petId, equipment] = HERO_ENTRY.exec(entry) ?? [];
  if (!id) {
    return null;
  }
  return {
    gameId: ID_OFFSETS.hero + Number(id),
    isAirMode: mode === AIR_MODE,
    petId: petId ? ID_OFFSETS.pet + Number(petId) : null,
    equipmentIds: equipment?.split('_').map((part) => ID_OFFSETS.equipment + Number(part)) ?? [],
  };
}

function addUnit(units: ArmyUnit[], unit: ArmyUnit): void {
  const existing = units.find(({ gameId }) => gameId === unit.gameId);
  if (existing) {
    existing.count += unit.count;
  } else {
    units.push(unit);
  }
}

function addEntry(contents: ArmyContents, letter: string, entry: string): void {
  const section = UNIT_SECTIONS[letter];
  const unit = section && parseUnit(entry, section.idOffset);
  const hero = letter === HERO_SECTION_LETTER && parseHero(entry);
  if (unit) {
    addUnit(contents[section.field], unit);
  } else if (hero && !contents.heroes.some(({ gameId }) => gameId === hero.gameId)) {
    contents.heroes.push(hero);
  } else {
    contents.unparsedParts.push(entry);
  }
}

/** Decodes the `army` parameter of a link, such as `h0p1e10_14u10x0-2x3s1x9`. */
export function decodeArmyCode(code: string): ArmyContents {
  const contents: ArmyContents = { units: [], heroes: [], castleUnits: [], unparsedParts: [] };
  for (const section of code.split(SECTION_START).filter(Boolean)) {
    const letter = section.charAt(0);
    if (letter === HERO_SECTION_LETTER || letter in UNIT_SECTIONS) {
      const entries = section.slice(1).split('-').filter(Boolean);
      entries.forEach((entry) => addEntry(contents, letter, entry));
    } else {
      contents.unparsedParts.push(section);
    }
  }
  return contents;
}
