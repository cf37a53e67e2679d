import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WarAttack } from '../../domain/clans/war';
import { formatPercent } from '../../utils/formatNumber';
import { AppText } from '../Common/AppText';
import { StarRating } from '../Common/StarRating';

/** An attack's stars above its destruction, or a dash without an attack. */
export function AttackResult({ attack }: { attack: WarAttack | undefined }): ReactElement {
  return (
    <View style={styles.result}>
      {attack ? (
        <>
          <StarRating starCount={attack.stars} size={15} />
          <AppText variant="caption">{formatPercent(attack.destructionPct)}</AppText>
        </>
      ) : (
        <AppText variant="secondary" aria-label="No attack">
          –
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ result: { alignItems: 'center', minWidth: 45 } });
