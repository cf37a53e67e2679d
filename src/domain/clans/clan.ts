import { z } from 'zod';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { instantSchema } from '../fields';
import { clanDetailsSchema } from './clanDetails';
import { leagueReportSchema } from './league';
import { warReportSchema } from './war';

export const MAX_FOLLOWED_CLAN_COUNT = 20;

export const clanSchema = z.object({
  tag: z.string().regex(/^#[0-9A-Z]{3,12}$/),
  name: z.string(),
  followed: z.boolean(),
  /** A serialized `ClanCache`. */
  cachedJson: z.string(),
  /** Of the newest cached response, or 0 without one. */
  fetchedAt: instantSchema,
});
export type Clan = z.infer<typeof clanSchema>;
export type ClanIdentity = Pick<Clan, 'tag' | 'name'>;

export const clanResponsesSchema = z.object({
  details: clanDetailsSchema,
  war: warReportSchema,
  league: leagueReportSchema,
});
const clanCacheSchema = clanResponsesSchema.partial();

export type ClanResponses = z.infer<typeof clanResponsesSchema>;
export type ClanResource = keyof ClanResponses;
export type ClanCache = Partial<ClanResponses>;

export function createClan({ tag, name }: ClanIdentity): Clan {
  return { tag, name, followed: false, cachedJson: '{}', fetchedAt: 0 };
}

/** An unreadable cache counts as empty, and the next refresh replaces it. */
export const getClanCache = memoizeByReference((clan: Clan): ClanCache => {
  try {
    return clanCacheSchema.parse(JSON.parse(clan.cachedJson));
  } catch {
    return {};
  }
});

export function cacheResponses(clan: Clan, responses: ClanCache): Clan {
  const cache = { ...getClanCache(clan), ...responses };
  return {
    ...clan,
    name: cache.details?.name ?? clan.name,
    cachedJson: JSON.stringify(cache),
    fetchedAt: Math.max(0, ...Object.values(cache).map(({ fetchedAt }) => fetchedAt)),
  };
}
