import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AccountCard } from '../../components/Account/AccountCard';
import { BackupsSection } from '../../components/Backups/BackupsSection';
import { AppText } from '../../components/Common/AppText';
import { ListCard } from '../../components/Common/ListCard';
import { ListRow } from '../../components/Common/ListRow';
import { Screen } from '../../components/Common/Screen';
import { TabHeader } from '../../components/Common/ScreenHeader';
import { SectionHeader } from '../../components/Common/SectionHeader';
import { SwitchRow } from '../../components/Common/SwitchRow';
import { PlanPromo } from '../../components/Plan/PlanPromo';
import { getItem, getLastLevel } from '../../domain/catalog/catalog';
import { GAME_IDS } from '../../domain/catalog/gameIds';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updatePreferences } from '../../store/preferencesSlice';
import { colors } from '../../theme/colors';

const CATALOG_TOWN_HALL = getLastLevel(getItem(GAME_IDS.townHall));

export function MoreScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const importOnOpen = useAppSelector((state) => state.preferences.importOnOpen);
  return (
    <Screen header={<TabHeader title="More" />}>
      <AccountCard />
      <PlanPromo />
      <BackupsSection />
      <SectionHeader title="Buildkeep" />
      <ListCard>
        <SwitchRow
          icon="clipboard-arrow-down-outline"
          title="Import on open"
          subtitle="Reads the clipboard for a new export when you come back"
          value={importOnOpen}
          onChange={(value) => void dispatch(updatePreferences({ importOnOpen: value }))}
        />
        <ListRow
          icon="crown-outline"
          iconColor={colors.warning}
          title="Plan and active villages"
          onPress={() => navigation.navigate('Plan')}
        />
        <ListRow
          icon="database-clock-outline"
          title="Data sources"
          trailing={<AppText variant="secondary">Town Hall {CATALOG_TOWN_HALL}</AppText>}
          onPress={() => navigation.navigate('DataSources')}
        />
        <ListRow
          icon="heart-outline"
          iconColor={colors.danger}
          title="Support the app"
          onPress={() => navigation.navigate('Support')}
        />
        <ListRow
          icon="information-outline"
          title="About"
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </Screen>
  );
}
