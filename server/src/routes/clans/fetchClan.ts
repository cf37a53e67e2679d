import { GAME_PATHS, parseResource, type GameApi } from '../../game-api/gameApi.js';
import { upstreamClanSchema } from '../../game-api/upstreamSchemas.js';
import { admissionSchema, type ClanDetails, type ClanMember } from './schemas.js';

const ROLE_BY_UPSTREAM_ROLE = new Map<string, ClanMember['role']>([
  ['admin', 'elder'],
  ['coLeader', 'coLeader'],
  ['leader', 'leader'],
]);

export async function fetchClan(gameApi: GameApi, tag: string): Promise<ClanDetails> {
  const resource = await gameApi.fetchResource(GAME_PATHS.clan(tag));
  const clan = parseResource(resource, upstreamClanSchema);
  return {
    tag: clan.tag,
    name: clan.name,
    description: clan.description,
    level: clan.clanLevel,
    admission: admissionSchema.safeParse(clan.type).data ?? null,
    location: clan.location?.name ?? null,
    warLeague: clan.warLeague?.name ?? null,
    warWinCount: clan.warWins,
    warWinStreak: clan.warWinStreak,
    requiredTownHall: clan.requiredTownhallLevel ?? null,
    members: clan.memberList.map((member) => ({
      tag: member.tag,
      name: member.name,
      role: ROLE_BY_UPSTREAM_ROLE.get(member.role) ?? 'member',
      townHall: member.townHallLevel,
      trophyCount: member.trophies,
      donatedCount: member.donations,
      receivedCount: member.donationsReceived,
    })),
    fetchedAt: resource.fetchedAt,
  };
}
