import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import emptyPlot from '../../../assets/empty-plot.png';
import { AppButton } from '../../components/Common/AppButton';
import { AppText } from '../../components/Common/AppText';
import { Card, HIGHLIGHT_GRADIENT } from '../../components/Common/Card';
import { EmptyState } from '../../components/Common/EmptyState';
import { ListCardItem } from '../../components/Common/ListCard';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { SectionHeader } from '../../components/Common/SectionHeader';
import { VillageChoiceRow } from '../../components/Plan/VillageChoiceRow';
import { VillageMeter } from '../../components/Plan/VillageMeter';
import { TIER_LABELS } from '../../domain/plan/userPlan';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { chooseActiveVillages } from '../../store/account/activeVillageThunks';
import { selectUserPlan } from '../../store/account/planSelectors';
import { selectActiveVillageIds } from '../../store/account/villageAccess';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectVillageRecords } from '../../store/villages/villageSelectors';
import { layout, spacing } from '../../theme/layout';
import { formatCount } from '../../utils/formatNumber';

function LimitCard({ chosenCount }: { chosenCount: number }): ReactElement {
  const navigation = useNavigation();
  const { tier, villageLimit } = useAppSelector(selectUserPlan);
  return (
    <Card gradient={HIGHLIGHT_GRADIENT} style={styles.limitCard}>
      <SectionHeader
        title={`${chosenCount} of ${villageLimit} chosen`}
        action={{
          label: 'See plans',
          onPress: () => navigation.navigate('Plan', undefined, { pop: true }),
        }}
      />
      <VillageMeter activeCount={chosenCount} villageLimit={villageLimit} />
      <AppText variant="secondary">
        {TIER_LABELS[tier]}: up to {villageLimit} active villages. The others keep all their data,
        but are read-only and send no reminders.
      </AppText>
    </Card>
  );
}

function VillageChooser({ activeIds }: { activeIds: string[] }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const records = useAppSelector(selectVillageRecords);
  const [chosenIds, setChosenIds] = useState(activeIds);
  const excessCount = chosenIds.length - useAppSelector(selectUserPlan).villageLimit;

  const [saveChoice, isSaving] = useAsyncAction(async () => {
    if (await dispatch(chooseActiveVillages(chosenIds))) {
      navigation.goBack();
    }
  });

  function toggleVillage(villageId: string): void {
    const otherIds = chosenIds.filter((id) => id !== villageId);
    setChosenIds(chosenIds.includes(villageId) ? otherIds : [...otherIds, villageId]);
  }

  const saveLabel =
    excessCount > 0 ? `Untick ${formatCount(excessCount, 'village')}` : 'Keep these active';
  return (
    <Screen
      header={<StackHeader title="Active villages" />}
      isScrollable={false}
      footer={
        records.length > 0 && (
          <AppButton
            label={saveLabel}
            isDisabled={excessCount > 0}
            isLoading={isSaving}
            onPress={saveChoice}
          />
        )
      }
    >
      <FlatList
        data={records}
        keyExtractor={({ village }) => village.id}
        contentContainerStyle={[layout.screenContent, styles.list]}
        ListHeaderComponent={<LimitCard chosenCount={chosenIds.length} />}
        ListEmptyComponent={
          <EmptyState
            image={emptyPlot}
            title="No villages yet"
            message="Add one on the Villages tab."
          />
        }
        renderItem={({ item: record, index }) => (
          <ListCardItem index={index} rowCount={records.length}>
            <VillageChoiceRow
              record={record}
              isChecked={chosenIds.includes(record.village.id)}
              onPress={() => toggleVillage(record.village.id)}
            />
          </ListCardItem>
        )}
      />
    </Screen>
  );
}

export function ActiveVillagesScreen(): ReactElement {
  const activeIds = useAppSelector(selectActiveVillageIds);
  // The key restarts the choice when a plan change alters the active villages meanwhile.
  return <VillageChooser key={activeIds.join()} activeIds={activeIds} />;
}

const styles = StyleSheet.create({
  limitCard: { marginBottom: spacing.cardGap, paddingTop: 8 },
  list: { gap: 0 },
});
