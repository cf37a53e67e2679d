import swordsEmblem from '@iconify-icons/game-icons/swords-emblem';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { ClanCard } from '../../components/Clans/ClanCard';
import { ClanRow } from '../../components/Clans/ClanRow';
import { FollowClanSheet } from '../../components/Clans/FollowClanSheet';
import { RefreshBanner } from '../../components/Clans/RefreshBanner';
import { renderRefreshControl } from '../../components/Common/renderRefreshControl';
import { AppButton } from '../../components/Common/AppButton';
import { EmptyState } from '../../components/Common/EmptyState';
import { ListCard } from '../../components/Common/ListCard';
import { RoundButton } from '../../components/Common/RoundButton';
import { Screen } from '../../components/Common/Screen';
import { TabHeader } from '../../components/Common/ScreenHeader';
import { SectionHeader } from '../../components/Common/SectionHeader';
import { getClanCache, type Clan } from '../../domain/clans/clan';
import { useClanRefresh } from '../../hooks/useClanRefresh';
import { selectFollowedClans, selectSuggestedClans } from '../../store/clans/clanSelectors';
import { useAppSelector } from '../../store/hooks';
import { layout } from '../../theme/layout';

function hasSameTags(first: Clan[], second: Clan[]): boolean {
  return (
    first.length === second.length && first.every(({ tag }, index) => tag === second[index]?.tag)
  );
}

function findOldestFetchTime(clans: Clan[]): number | undefined {
  const fetchTimes = clans.flatMap((clan) => getClanCache(clan).war?.fetchedAt ?? []);
  return fetchTimes.length > 0 ? Math.min(...fetchTimes) : undefined;
}

function SuggestedClans(): ReactElement | null {
  const clans = useAppSelector(selectSuggestedClans);
  if (clans.length === 0) {
    return null;
  }
  return (
    <View style={layout.cardStack}>
      <SectionHeader title="Your villages’ clans" />
      <ListCard>
        {clans.map((clan) => (
          <ClanRow key={clan.tag} clan={clan} subtitle={clan.villageNames.join(', ')} />
        ))}
      </ListCard>
    </View>
  );
}

export function ClansScreen(): ReactElement {
  const clans = useAppSelector(selectFollowedClans);
  // Compared by tags, so that one clan's new cache does not restart the requests of the others.
  const clanRefresh = useClanRefresh(useAppSelector(selectFollowedClans, hasSameTags), 'war');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title="Clans">
          {clans.length > 0 && (
            <RoundButton icon="plus" variant="accent" label="Follow a clan" onPress={openSheet} />
          )}
        </TabHeader>
      }
      toolbar={
        clanRefresh.failure && (
          <RefreshBanner clanRefresh={clanRefresh} fetchedAt={findOldestFetchTime(clans)} />
        )
      }
    >
      <FlatList
        data={clans}
        keyExtractor={({ tag }) => tag}
        renderItem={({ item }) => <ClanCard clan={item} />}
        ListEmptyComponent={
          <EmptyState
            glyph={swordsEmblem}
            title="Follow your first clan"
            message="See its war, who still has to attack, and where it stands in the league."
          >
            <AppButton icon="plus" label="Follow a clan" onPress={openSheet} />
          </EmptyState>
        }
        ListFooterComponent={SuggestedClans}
        refreshControl={renderRefreshControl(clanRefresh.isRefreshing, clanRefresh.refresh)}
        contentContainerStyle={layout.screenContent}
      />
      {isSheetOpen && <FollowClanSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
