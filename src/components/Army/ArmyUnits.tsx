import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Army } from '../../domain/army/army';
import {
  getUnitStatus,
  hasUnknownHousingSpace,
  listUnitGroups,
  sumHousingSpace,
} from '../../domain/army/armySummary';
import { getItemName } from '../../domain/catalog/catalog';
import type { VillageState } from '../../domain/village/villageState';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { Banner } from '../Common/Banner';
import { StatCard } from '../Common/StatCard';
import { HeroLoadouts } from './HeroLoadouts';
import { UnitGroupCard } from './UnitGroupCard';

export function ArmyUnits({ army, state }: { army: Army; state: VillageState }): ReactElement {
  const { units, heroes, castleUnits, unparsedParts } = army;
  const lockedNames = [...units, ...heroes]
    .filter(({ gameId }) => getUnitStatus(state, gameId).isLocked)
    .map(({ gameId }) => getItemName(gameId));
  const spaceSuffix = hasUnknownHousingSpace(units) ? '+' : '';
  return (
    <>
      {unparsedParts.length > 0 && (
        <Banner tone="warning" title="Part of this link was not understood:">
          {unparsedParts.join(', ')}
        </Banner>
      )}
      <View style={layout.cardRow}>
        <StatCard
          value={sumHousingSpace(units, 'troop') + spaceSuffix}
          label="troop space"
          color={colors.elixir}
        />
        <StatCard
          value={sumHousingSpace(units, 'spell') + spaceSuffix}
          label="spell space"
          color={colors.accentText}
        />
        <StatCard
          value={String(heroes.length)}
          label={heroes.length === 1 ? 'hero' : 'heroes'}
          color={colors.darkElixir}
        />
      </View>
      {lockedNames.length > 0 && (
        <Banner tone="info" icon="lock-outline" title="Not unlocked yet:">
          {lockedNames.join(', ')}
        </Banner>
      )}
      {listUnitGroups(units).map((group) => (
        <UnitGroupCard key={group.title} {...group} state={state} />
      ))}
      {heroes.length > 0 && <HeroLoadouts heroes={heroes} state={state} />}
      {castleUnits.length > 0 && <UnitGroupCard title="Clan Castle" units={castleUnits} />}
    </>
  );
}
