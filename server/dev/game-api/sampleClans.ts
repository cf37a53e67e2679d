import sampleVillages from './sampleVillages.json' with { type: 'json' };
import { createTag, pickInteger } from './sampleValues.js';

export interface SampleClan {
  tag: string;
  name: string;
  level: number;
  memberCount: number;
  topTownHall: number;
  /** The app's sample villages that are members. */
  villageNames: string[];
}

export interface SampleMember {
  tag: string;
  name: string;
  townHall: number;
}

const MEMBER_NAMES = (
  'Kestrel,Bramble,Oakhollow,Tinder,Marlowe,Juniper,Flintlock,Saffron,Wren,Thistledown,Corvus,' +
  'Halcyon,Barrow,Quill,Lady Wolframite,Sorrel,Дозорный,Pike,Foxglove,Garnet,Heron,Ironwood,' +
  'Larkspur,Nettle,Osprey,Rook,Sable,Tamarack,Umber,Vesper,Yarrow,Zephyr,Alder,Briar,Cinder,' +
  'Dunlin,Elowen,Fennel,Gorse,Hazel,Isolde,Jackdaw,Kit,Lichen,Merlin,Nightjar,Onyx,Plover,' +
  'Rowan,Shrike,Teasel,Ulric,Vetch,Whin'
).split(',');

function defineClan(tag: string, name: string, overrides: Partial<SampleClan> = {}): SampleClan {
  return { tag, name, level: 18, memberCount: 20, topTownHall: 19, villageNames: [], ...overrides };
}

export const SAMPLE_CLANS = {
  ironLanterns: defineClan('#2GQ8R2YP', 'Iron Lanterns', {
    level: 24,
    memberCount: 26,
    villageNames: ['Northwatch', 'Mossgate'],
  }),
  emberGuard: defineClan('#8VCP92YU', 'Ember Guard', { level: 27, villageNames: ['Emberhold'] }),
  fordWardens: defineClan('#9LUY229L', 'Ford Wardens', {
    level: 9,
    memberCount: 14,
    topTownHall: 13,
    villageNames: ['Little Ford'],
  }),
  oldOaks: defineClan('#PJ89C29C', 'Old Oaks', { level: 12, memberCount: 8, topTownHall: 16 }),
  quietHarbor: defineClan('#QRC8V29R', 'Quiet Harbor'),
  sundayRaiders: defineClan('#YU2G92LG', 'Sunday Raiders', { level: 5, topTownHall: 12 }),
  sleepyHollow: defineClan('#V8P0CRU2', 'Sleepy Hollow', { level: 3, topTownHall: 11 }),
  redTundra: defineClan('#RL0Y82UQ', 'Red Tundra'),
  stormCrows: defineClan('#CG92V28L', 'Storm Crows'),
  saltMarsh: defineClan('#JP2U829Q', 'Salt Marsh'),
  nightOrchard: defineClan('#LV8QJ2G9', 'Night Orchard'),
  copperWolves: defineClan('#GY9RP2RP', 'Copper Wolves'),
  westwardWyvern: defineClan('#UQ0LG2CV', 'Westward Wyvern'),
};

/** Lists the members from the highest Town Hall to the lowest. */
export function listMembers(clan: SampleClan): SampleMember[] {
  const villages = sampleVillages.filter(({ name }) => clan.villageNames.includes(name));
  const nameOffset = pickInteger(clan.name, 0, MEMBER_NAMES.length - 1);
  const names = [...MEMBER_NAMES.slice(nameOffset), ...MEMBER_NAMES.slice(0, nameOffset)];
  const others = names.slice(0, clan.memberCount - villages.length).map((name, index) => ({
    tag: createTag(`${clan.tag} ${name}`),
    name,
    townHall: clan.topTownHall - Math.floor((index + 1) / 3),
  }));
  return [...villages, ...others].sort((first, second) => second.townHall - first.townHall);
}

function getRole(memberIndex: number): string {
  return ['coLeader', 'leader', 'coLeader', 'admin', 'admin', 'admin'][memberIndex] ?? 'member';
}

export function createClanBody(clan: SampleClan): object {
  return {
    tag: clan.tag,
    name: clan.name,
    type: clan.level > 10 ? 'inviteOnly' : 'open',
    description:
      'Back-to-back wars. Use every attack, donate what is asked, and opt out while your heroes sleep.',
    location: { name: 'International' },
    clanLevel: clan.level,
    warLeague: { name: clan.level > 15 ? 'Master League I' : 'Gold League II' },
    warWins: clan.level * 17 + 4,
    warWinStreak: pickInteger(clan.name, 1, 9),
    requiredTownhallLevel: clan.topTownHall - 8,
    members: clan.memberCount,
    memberList: listMembers(clan).map(({ tag, name, townHall }, index) => ({
      tag,
      name,
      role: getRole(index),
      townHallLevel: townHall,
      trophies: clan.topTownHall * 280 - index * 97 - pickInteger(tag, 0, 60),
      donations: pickInteger(`${tag} donated`, 0, 2400),
      donationsReceived: pickInteger(`${tag} received`, 0, 1800),
    })),
  };
}
