import laurelsTrophy from '@iconify-icons/game-icons/laurels-trophy';
import { useMemo, type ReactElement } from 'react';
import { RefreshBanner } from '../../components/Clans/RefreshBanner';
import { renderRefreshControl } from '../../components/Common/renderRefreshControl';
import { WarView } from '../../components/Clans/WarView';
import { EmptyState } from '../../components/Common/EmptyState';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { useClanRefresh } from '../../hooks/useClanRefresh';
import type { ScreenProps } from '../../navigation/navigators';
import { selectClanCache } from '../../store/clans/clanSelectors';
import { useAppSelector } from '../../store/hooks';

export function LeagueWarScreen({ route: { params } }: ScreenProps<'LeagueWar'>): ReactElement {
  const report = useAppSelector((state) => selectClanCache(state, params.tag).league);
  const clans = useMemo(() => [params], [params]);
  const clanRefresh = useClanRefresh(clans, 'league');
  const wars = report?.status === 'inLeague' ? report.league.wars : [];
  const war = wars.find(({ leagueRound }) => leagueRound === params.round);
  return (
    <Screen
      isScrollable={!war}
      header={<StackHeader title={`League round ${params.round}`} />}
      toolbar={
        clanRefresh.failure && (
          <RefreshBanner clanRefresh={clanRefresh} fetchedAt={report?.fetchedAt} />
        )
      }
    >
      {war ? (
        <WarView
          war={war}
          refreshControl={renderRefreshControl(clanRefresh.isRefreshing, clanRefresh.refresh)}
        />
      ) : (
        <EmptyState
          glyph={laurelsTrophy}
          title="That league is over"
          message="The game no longer shows this round. Go back for the latest."
        />
      )}
    </Screen>
  );
}
