import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAME_IDS } from '../../domain/catalog/gameIds';
import type { MissionCurrency } from '../../domain/missions/mission';
import { applyOpacity, currencyColors } from '../../theme/colors';
import { layout, TINT_OPACITY } from '../../theme/layout';
import { CurrencyIcon } from '../Common/CurrencyIcon';
import { ItemTile } from '../Common/ItemTile';

const TILE_SIZE = 44;

export function MissionTile({ currency }: { currency: MissionCurrency | null }): ReactElement {
  if (!currency) {
    return <ItemTile gameId={GAME_IDS.buildersApprentice} size={TILE_SIZE} />;
  }
  const backgroundColor = applyOpacity(currencyColors[currency], TINT_OPACITY);
  return (
    <View aria-hidden style={[layout.centered, styles.tile, { backgroundColor }]}>
      <CurrencyIcon currency={currency} size={28} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: TILE_SIZE / 4 },
});
