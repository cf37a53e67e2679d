import type { z } from 'zod';
import type { ClanResource, ClanResponses } from '../domain/clans/clan';
import { clanDetailsSchema } from '../domain/clans/clanDetails';
import { leagueReportSchema } from '../domain/clans/league';
import { warReportSchema } from '../domain/clans/war';
import { profileSchema, type Profile } from '../domain/profiles/profile';
import type { ApiClient } from './client';
import { getGameFailure, type GameFailure } from './gameFailure';
import type { components, paths } from './schema';

type Schemas = components['schemas'];

export type GameResult<Data> = { ok: true; data: Data } | { ok: false; failure: GameFailure };

type GameRequest<Data> = (api: ApiClient, tag: string) => Promise<GameResult<Data>>;

/** Each caller passes a generated type as `Data`, so the compiler checks `schema` against it. */
function defineRequest<Data>(path: keyof paths, schema: z.ZodType<Data>): GameRequest<Data> {
  return async (api, tag) => {
    const result = await api.sendRequest<unknown>({
      url: path.replace('{tag}', encodeURIComponent(tag)),
    });
    if (!result.ok) {
      return { ok: false, failure: getGameFailure(result.failure) };
    }
    const parsed = schema.safeParse(result.data);
    return parsed.success ? { ok: true, data: parsed.data } : { ok: false, failure: 'unavailable' };
  };
}

export const fetchProfile: GameRequest<Profile> = defineRequest<Schemas['Profile']>(
  '/profiles/{tag}',
  profileSchema,
);

const CLAN_REQUESTS: { [Resource in ClanResource]: GameRequest<ClanResponses[Resource]> } = {
  details: defineRequest<Schemas['ClanDetails']>('/clans/{tag}', clanDetailsSchema),
  war: defineRequest<Schemas['WarReport']>('/clans/{tag}/war', warReportSchema),
  league: defineRequest<Schemas['LeagueReport']>('/clans/{tag}/league', leagueReportSchema),
};

export function fetchClanResource<Resource extends ClanResource>(
  api: ApiClient,
  tag: string,
  resource: Resource,
): Promise<GameResult<ClanResponses[Resource]>> {
  return CLAN_REQUESTS[resource](api, tag);
}
