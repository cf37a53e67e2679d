import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { VILLAGE_LIMITS, type PlanTier } from '../../domain/plan/userPlan';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Icon } from '../Common/Icon';
import { Pill } from '../Common/Pill';

const TIERS = [
  { tier: 'guest', name: 'Guest', icon: 'account', color: colors.text },
  { tier: 'free', name: 'Free', icon: 'cloud-check', color: colors.accentText },
  { tier: 'premium', name: 'Premium', icon: 'crown', color: colors.warning },
] as const;

export function TierCards({ currentTier }: { currentTier: PlanTier }): ReactElement {
  const isTrial = currentTier === 'trial';
  return (
    <View style={layout.cardRow}>
      {TIERS.map(({ tier, name, icon, color }) => {
        const isCurrent = tier === (isTrial ? 'premium' : currentTier);
        return (
          <Card key={tier} accessible style={[styles.card, isCurrent && { borderColor: color }]}>
            <Icon name={icon} color={color} />
            <AppText variant="secondaryStrong">{name}</AppText>
            <AppText variant="hero" color={color}>
              {VILLAGE_LIMITS[tier]}
            </AppText>
            <AppText variant="caption" style={styles.unit}>
              villages
            </AppText>
            {isCurrent && <Pill label={isTrial ? 'Trial' : 'Yours'} color={color} />}
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  unit: { marginBottom: 6 },
});
