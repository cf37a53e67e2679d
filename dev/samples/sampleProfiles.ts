import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { ReportedAchievement } from '../../src/domain/achievements/achievement';
import { clanResponsesSchema } from '../../src/domain/clans/clan';
import { profileSchema, type Profile } from '../../src/domain/profiles/profile';
import { followClan } from '../../src/store/clans/followThunks';
import { applyProfile } from '../../src/store/profiles/refreshProfile';
import type { SampleLoader } from './loadSamples';
import sampleResponses from './sampleResponses.json';
import { SAMPLE_VILLAGES } from './sampleVillages';

// `npm run generate:samples --prefix server` records sampleResponses.json from the dev server.

const CLAN_CACHE_AGE_MS = 25 * millisecondsInMinute;
const REFRESH_AGES_DAYS = [35, 19, 6, 0];

/** Moves every instant in `response`, so that it was fetched at `fetchedAt`. */
function shiftInstants(response: unknown, fetchedAt: number): unknown {
  const offsetMs = fetchedAt - sampleResponses.recordedAt;
  return JSON.parse(JSON.stringify(response), (key, value: unknown) =>
    key.endsWith('At') && typeof value === 'number' ? value + offsetMs : value,
  );
}

function removeLastStar(achievement: ReportedAchievement): ReportedAchievement {
  return { ...achievement, stars: Math.max(0, achievement.stars - 1), value: 0 };
}

/** Returns the profile at each refresh, oldest first. Each shows two more stars. */
function listPastProfiles(profile: Profile): Profile[] {
  return REFRESH_AGES_DAYS.map((ageDays, refreshIndex) => {
    const missingStarCount = 2 * (REFRESH_AGES_DAYS.length - 1 - refreshIndex);
    return {
      ...profile,
      fetchedAt: profile.fetchedAt - ageDays * millisecondsInDay,
      achievements: profile.achievements.map((achievement, index) =>
        index < missingStarCount ? removeLastStar(achievement) : achievement,
      ),
    };
  });
}

export async function loadSampleProfiles(loader: SampleLoader): Promise<void> {
  const { dispatch } = loader.store;
  loader.setClock(loader.now);
  // The last village has no profile, so that its first refresh can be tried.
  for (const sample of SAMPLE_VILLAGES.slice(0, -1)) {
    const response = sampleResponses.profiles.find(({ tag }) => tag === sample.playerTag);
    const latest = profileSchema.parse(shiftInstants(response, loader.now - millisecondsInHour));
    for (const profile of listPastProfiles(latest)) {
      await dispatch(applyProfile(loader.getVillageId(sample), profile));
    }
  }
  for (const clan of sampleResponses.clans) {
    const responses = clanResponsesSchema.parse(
      shiftInstants(clan, loader.now - CLAN_CACHE_AGE_MS),
    );
    await dispatch(followClan(responses.details, responses));
  }
}
