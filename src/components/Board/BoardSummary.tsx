import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBoostDefinition } from '../../domain/catalog/catalog';
import type { BoostKey } from '../../domain/catalog/types';
import type { PlanningContext } from '../../domain/planner/planningContext';
import type { Village } from '../../domain/village/village';
import { HELPER_ID_BY_WORKER_TYPE } from '../../domain/workers/helperShifts';
import { listHelperStatuses } from '../../domain/workers/helperStatus';
import { countWorkers, listFreeWorkers } from '../../domain/workers/workers';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatTimeLeft } from '../../utils/formatTime';
import { AppText } from '../Common/AppText';
import { Card, HIGHLIGHT_GRADIENT } from '../Common/Card';
import type { IconName } from '../Common/Icon';
import { Pill } from '../Common/Pill';
import { ProgressRing } from '../Common/ProgressRing';
import { Touchable } from '../Common/Touchable';
import { SourceAge } from '../Villages/SourceAge';
import { describeHelperStatus, getHelperShortName } from './helperLabels';

export const BOOST_ICONS: Record<BoostKey, IconName> = {
  builderPotion: 'bottle-tonic',
  researchPotion: 'flask',
  petPotion: 'paw',
  clockTowerPotion: 'clock-fast',
  resourcePotion: 'pickaxe',
  builderBite: 'food-drumstick',
  studySoup: 'bowl-mix',
};

interface BoardSummaryProps {
  village: Village;
  context: PlanningContext;
  onPress: () => void;
}

export function BoardSummary({
  village,
  context: { state, now },
  onPress,
}: BoardSummaryProps): ReactElement {
  const builderCount = countWorkers(state, 'builder');
  const busyCount = builderCount - listFreeWorkers(state, 'builder').length;
  const boosts = state.boosts.filter((boost) => boost.endsAt > now);
  const helpers = listHelperStatuses(state, now).filter(({ item }) =>
    Object.values(HELPER_ID_BY_WORKER_TYPE).includes(item.gameId),
  );
  return (
    <Touchable accessibilityHint="Opens boosts and helpers" onPress={onPress}>
      <Card gradient={HIGHLIGHT_GRADIENT} style={styles.card}>
        <ProgressRing size={64} fraction={busyCount / Math.max(1, builderCount)}>
          <AppText
            variant="number"
            allowFontScaling={false}
          >{`${busyCount}/${builderCount}`}</AppText>
        </ProgressRing>
        <View style={styles.details}>
          <View style={layout.spreadWrapRow}>
            <AppText variant="strong">Builders working</AppText>
            <SourceAge source="Import" updatedAt={village.importUpdatedAt} />
          </View>
          <View style={layout.wrapRow}>
            {boosts.map(({ key, endsAt }) => (
              <Pill
                key={`${key}-${endsAt}`}
                icon={BOOST_ICONS[key]}
                color={colors.elixir}
                label={(tickAt) =>
                  `${getBoostDefinition(key).multiplier}× · ${formatTimeLeft(endsAt, tickAt, 1)} left`
                }
              />
            ))}
            {boosts.length === 0 && <Pill icon="plus" label="Log a potion" />}
            {helpers.map((helper) => (
              <Pill
                key={helper.item.gameId}
                icon="account-hard-hat"
                color={helper.status === 'cooldown' ? colors.mutedText : colors.success}
                label={(tickAt) =>
                  `${getHelperShortName(helper.item.gameId)} ${describeHelperStatus(helper, tickAt)}`
                }
              />
            ))}
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  details: { flex: 1, gap: 8 },
});
