import { useMemo, useState, type ReactElement } from 'react';
import { ClanPlaceholder } from '../../components/Clans/ClanPlaceholder';
import { FollowButton } from '../../components/Clans/FollowButton';
import { LeagueView } from '../../components/Clans/LeagueView';
import { MembersView } from '../../components/Clans/MembersView';
import { RefreshBanner } from '../../components/Clans/RefreshBanner';
import { renderRefreshControl } from '../../components/Common/renderRefreshControl';
import { WarView } from '../../components/Clans/WarView';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { SegmentedControl } from '../../components/Common/SegmentedControl';
import type { ClanCache, ClanResource } from '../../domain/clans/clan';
import { useClanRefresh, type ClanRefresh } from '../../hooks/useClanRefresh';
import type { ScreenProps } from '../../navigation/navigators';
import { selectClanCache } from '../../store/clans/clanSelectors';
import { useAppSelector } from '../../store/hooks';

const RESOURCES: ClanResource[] = ['details', 'war', 'league'];
const RESOURCE_LABELS = { details: 'Clan', war: 'War', league: 'League' };

interface ClanContentProps {
  tag: string;
  resource: ClanResource;
  cache: ClanCache;
  clanRefresh: ClanRefresh;
}

function ClanContent({ tag, resource, cache, clanRefresh }: ClanContentProps): ReactElement {
  const { details, war, league } = cache;
  const refreshControl = renderRefreshControl(clanRefresh.isRefreshing, clanRefresh.refresh);
  switch (resource) {
    case 'details':
      return details ? (
        <MembersView details={details} refreshControl={refreshControl} />
      ) : (
        <ClanPlaceholder status={undefined} clanRefresh={clanRefresh} />
      );
    case 'war':
      return war?.status === 'inWar' ? (
        <WarView key={war.war.opponent.tag} war={war.war} refreshControl={refreshControl} />
      ) : (
        <ClanPlaceholder status={war?.status} clanRefresh={clanRefresh} />
      );
    case 'league':
      return league?.status === 'inLeague' ? (
        <LeagueView league={league.league} clanTag={tag} refreshControl={refreshControl} />
      ) : (
        <ClanPlaceholder status={league?.status} clanRefresh={clanRefresh} />
      );
  }
}

export function ClanScreen({ route: { params: clan } }: ScreenProps<'Clan'>): ReactElement {
  const cache = useAppSelector((state) => selectClanCache(state, clan.tag));
  const [resource, setResource] = useState<ClanResource>(
    cache.war?.status === 'inWar' ? 'war' : 'details',
  );
  const clans = useMemo(() => [clan], [clan]);
  const clanRefresh = useClanRefresh(clans, resource);
  const fetchedAt = cache[resource]?.fetchedAt;
  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader title={cache.details?.name ?? clan.name}>
          <FollowButton clan={clan} />
        </StackHeader>
      }
      toolbar={
        <>
          {fetchedAt !== undefined && (
            <RefreshBanner clanRefresh={clanRefresh} fetchedAt={fetchedAt} />
          )}
          <SegmentedControl
            values={RESOURCES}
            selected={resource}
            getLabel={(value) => RESOURCE_LABELS[value]}
            onSelect={setResource}
          />
        </>
      }
    >
      <ClanContent tag={clan.tag} resource={resource} cache={cache} clanRefresh={clanRefresh} />
    </Screen>
  );
}
