import { SAMPLE_CLANS } from '../dev/game-api/sampleClans.js';
import sampleVillages from '../dev/game-api/sampleVillages.json' with { type: 'json' };
import { createGameApiStandIn, STAND_IN_TOKEN } from '../dev/game-api/standIn.js';
import type { GameApi } from '../src/game-api/gameApi.js';
import { fetchClan } from '../src/routes/clans/fetchClan.js';
import { fetchLeague } from '../src/routes/clans/fetchLeague.js';
import { fetchWar } from '../src/routes/clans/fetchWar.js';
import { fetchProfile } from '../src/routes/profiles/fetchProfile.js';

export const SAMPLE_RESPONSES_URL = new URL(
  '../../dev/samples/sampleResponses.json',
  import.meta.url,
);

const RECORDED_AT = Date.UTC(2027, 0, 6);
const FOLLOWED_CLANS = [SAMPLE_CLANS.ironLanterns, SAMPLE_CLANS.fordWardens, SAMPLE_CLANS.oldOaks];

const standIn = createGameApiStandIn({ now: () => RECORDED_AT });

const gameApi: GameApi = {
  async fetchResource(path) {
    const headers = { Authorization: `Bearer ${STAND_IN_TOKEN}` };
    const response = await standIn.request(path, { headers });
    return {
      outcome: response.ok ? 'found' : 'notFound',
      body: await response.json(),
      characterCount: 0,
      maxAgeSeconds: 0,
      fetchedAt: RECORDED_AT,
    };
  },
};

/** Records the dev server's answers, so that the app's samples load without a server. */
export async function recordSampleResponses(): Promise<object> {
  const clans = FOLLOWED_CLANS.map(async ({ tag }) => ({
    details: await fetchClan(gameApi, tag),
    war: await fetchWar(gameApi, tag),
    league: await fetchLeague(gameApi, tag),
  }));
  // The sample exports already hold the unit levels.
  const profiles = sampleVillages.map(async ({ tag }) => ({
    ...(await fetchProfile(gameApi, tag)),
    units: [],
  }));
  return {
    recordedAt: RECORDED_AT,
    profiles: await Promise.all(profiles),
    clans: await Promise.all(clans),
  };
}
