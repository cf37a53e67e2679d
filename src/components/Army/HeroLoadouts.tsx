import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ArmyHero } from '../../domain/army/army';
import { getUnitStatus } from '../../domain/army/armySummary';
import { getItemName } from '../../domain/catalog/catalog';
import type { VillageState } from '../../domain/village/villageState';
import { colors } from '../../theme/colors';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { describeUnit, UnitTile } from './UnitTile';

interface LoadoutCellProps {
  gameId: number;
  state: VillageState;
  /** Set in the hero's own cell. */
  hero?: ArmyHero;
}

function LoadoutCell({ gameId, state, hero }: LoadoutCellProps): ReactElement {
  const status = getUnitStatus(state, gameId);
  const label = describeUnit(gameId, status) + (hero?.isAirMode ? ', air mode' : '');
  return (
    <View accessible aria-label={label} style={styles.cell}>
      <View style={styles.tile}>
        <UnitTile gameId={gameId} status={status} size={hero ? 48 : 38} />
      </View>
      <AppText
        variant={hero ? 'captionStrong' : 'caption'}
        align="center"
        maxFontSizeMultiplier={1.15}
      >
        {getItemName(gameId)}
      </AppText>
      {hero?.isAirMode && (
        <AppText variant="caption" color={colors.accentText} align="center">
          Air mode
        </AppText>
      )}
    </View>
  );
}

interface HeroLoadoutsProps {
  heroes: ArmyHero[];
  state: VillageState;
}

/** One row for each hero: the hero, its equipment and its pet. */
export function HeroLoadouts({ heroes, state }: HeroLoadoutsProps): ReactElement {
  return (
    <Card>
      <AppText variant="strong" role="heading">
        Heroes, equipment and pets
      </AppText>
      {heroes.map((hero) => (
        <View key={hero.gameId} style={styles.row}>
          <LoadoutCell gameId={hero.gameId} state={state} hero={hero} />
          {hero.equipmentIds.map((gameId, index) => (
            <LoadoutCell key={index} gameId={gameId} state={state} />
          ))}
          {hero.petId !== null && <LoadoutCell gameId={hero.petId} state={state} />}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -10, paddingTop: 2 },
  cell: { width: '25%', alignItems: 'center', paddingHorizontal: 2 },
  tile: { height: 48, justifyContent: 'center', marginBottom: 7 },
});
