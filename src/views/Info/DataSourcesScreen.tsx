import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/Common/AppText';
import { Card, HIGHLIGHT_GRADIENT } from '../../components/Common/Card';
import { HallShield } from '../../components/Common/HallShield';
import { ListCard } from '../../components/Common/ListCard';
import { ListRow } from '../../components/Common/ListRow';
import { OfflineBanner } from '../../components/Common/OfflineBanner';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { SectionHeader } from '../../components/Common/SectionHeader';
import { ClanCaches } from '../../components/Info/ClanCaches';
import { VillageSourceRow } from '../../components/Info/VillageSourceRow';
import { catalog, getItem, getLastLevel } from '../../domain/catalog/catalog';
import { GAME_IDS } from '../../domain/catalog/gameIds';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppSelector } from '../../store/hooks';
import { selectVillageRecords } from '../../store/villages/villageSelectors';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatFullDate } from '../../utils/formatTime';

function CatalogCard(): ReactElement {
  const townHall = getLastLevel(getItem(GAME_IDS.townHall));
  return (
    <Card gradient={HIGHLIGHT_GRADIENT}>
      <View style={styles.catalog}>
        <HallShield townHall={townHall} size={48} />
        <View style={layout.fill}>
          <AppText variant="number">Town Hall {townHall} game data</AppText>
          <AppText variant="secondary">
            {catalog.version} · checked {formatFullDate(parseISO(catalog.asOf).getTime())}
          </AppText>
        </View>
      </View>
      <AppText variant="secondary" color={colors.text}>
        Costs, times and level limits are built in and work offline. They change when you update
        Buildkeep.
      </AppText>
    </Card>
  );
}

export function DataSourcesScreen(): ReactElement {
  const records = useAppSelector(selectVillageRecords);
  const isOnline = useIsOnline();
  return (
    <Screen header={<StackHeader title="Data sources" />}>
      {!isOnline && <OfflineBanner>Profiles and clans can’t refresh.</OfflineBanner>}
      <CatalogCard />
      <SectionHeader title="Your villages" />
      <AppText variant="secondary">
        An import brings buildings, timers and units. A profile brings the name, clan, achievements
        and units. The newer one sets a unit’s level.
      </AppText>
      <ListCard>
        {records.map((record) => (
          <VillageSourceRow key={record.village.id} record={record} />
        ))}
        {records.length === 0 && (
          <ListRow
            icon="castle"
            iconColor={colors.mutedText}
            title="No villages yet"
            subtitle="Add one on the Villages tab."
          />
        )}
      </ListCard>
      <SectionHeader title="Saved clans" />
      <ClanCaches />
    </Screen>
  );
}

const styles = StyleSheet.create({
  catalog: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
