import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TIER_LABELS } from '../../domain/plan/userPlan';
import { selectUserPlan } from '../../store/account/planSelectors';
import { selectEmail } from '../../store/account/sessionSelectors';
import { selectActiveVillageCount } from '../../store/account/villageAccess';
import { useAppSelector } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Icon } from '../Common/Icon';
import { Touchable } from '../Common/Touchable';
import { VillageMeter } from '../Plan/VillageMeter';
import { Avatar } from './Avatar';

export function AccountCard(): ReactElement {
  const navigation = useNavigation();
  const email = useAppSelector(selectEmail);
  const { tier, villageLimit } = useAppSelector(selectUserPlan);
  const activeCount = useAppSelector(selectActiveVillageCount);
  return (
    <Touchable onPress={() => navigation.navigate(email ? 'Account' : 'SignIn')}>
      <Card style={styles.card}>
        <View style={[layout.row, styles.card]}>
          <Avatar email={email} />
          <View style={layout.fill}>
            <AppText variant="strong" numberOfLines={1} adjustsFontSizeToFit>
              {email ?? 'Not signed in'}
            </AppText>
            <AppText variant="secondary">
              {TIER_LABELS[tier]} · {activeCount} of {villageLimit} villages
            </AppText>
          </View>
          <Icon name="chevron-right" color={colors.mutedText} />
        </View>
        <VillageMeter activeCount={activeCount} villageLimit={villageLimit} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
});
