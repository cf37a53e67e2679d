import { describe, expect, it } from 'vitest';
import { startGameServer } from './support/gameServer.js';
import { NOW } from './support/testServer.js';

async function fetchProfile(fields: object) {
  const server = await startGameServer({
    '/players/#PPP': { tag: '#PPP', name: 'Pinewick', townHallLevel: 9, ...fields },
  });
  return (await server.get('/profiles/PPP')).body;
}

function createAchievement(name: string, village: string) {
  return { name, village, stars: 1, value: 30, target: 100, info: 'Do it', completionInfo: null };
}

describe('GET /profiles/{tag}', () => {
  it('fills in what a new player lacks', async () => {
    expect(await fetchProfile({})).toEqual({
      tag: '#PPP',
      name: 'Pinewick',
      townHall: 9,
      builderHall: 0,
      clan: null,
      units: [],
      achievements: [],
      fetchedAt: NOW,
    });
  });

  it("passes on only the clan's tag and name", async () => {
    const profile = await fetchProfile({ clan: { tag: '#CCC', name: 'Old Oaks', badgeUrls: {} } });

    expect(profile.clan).toEqual({ tag: '#CCC', name: 'Old Oaks' });
  });

  it('joins the four unit lists and keeps the two bases apart', async () => {
    const profile = await fetchProfile({
      troops: [
        { name: 'Baby Dragon', level: 2, village: 'home' },
        { name: 'Baby Dragon', level: 9, village: 'builderBase' },
        { name: 'Baby Dragon', level: 1, village: 'futureBase' },
      ],
      spells: [{ name: 'Rage Spell', level: 5, village: 'home' }],
      heroes: [{ name: 'Archer Queen', level: 20, village: 'home' }],
      heroEquipment: [{ name: 'Rage Vial', level: 8, village: 'home' }],
    });

    expect(profile.units).toEqual([
      { name: 'Baby Dragon', base: 'home', level: 2 },
      { name: 'Baby Dragon', base: 'builder', level: 9 },
      { name: 'Rage Spell', base: 'home', level: 5 },
      { name: 'Archer Queen', base: 'home', level: 20 },
      { name: 'Rage Vial', base: 'home', level: 8 },
    ]);
  });

  it('converts a Clan Capital achievement', async () => {
    const profile = await fetchProfile({
      achievements: [createAchievement('Raider', 'clanCapital')],
    });

    expect(profile.achievements).toEqual([
      {
        key: 'clanCapital:Raider',
        name: 'Raider',
        description: 'Do it',
        base: 'capital',
        stars: 1,
        value: 30,
        target: 100,
      },
    ]);
  });

  it('leaves out the achievement that the game never shows as complete', async () => {
    const profile = await fetchProfile({
      achievements: [createAchievement('Keep Your Account Safe!', 'home')],
    });

    expect(profile.achievements).toEqual([]);
  });
});
