import { startTransition, useOptimistic, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { catalog } from '../../domain/catalog/catalog';
import type { PlanningContext } from '../../domain/planner/planningContext';
import type { Settings } from '../../domain/village/settings';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useAppDispatch } from '../../store/hooks';
import { updateSettings } from '../../store/villages/villageThunks';
import { colors } from '../../theme/colors';
import { formatPercent } from '../../utils/formatNumber';
import { ChipGroup } from '../Common/ChipGroup';
import { ListCard } from '../Common/ListCard';
import { SectionHeader } from '../Common/SectionHeader';
import { SwitchRow } from '../Common/SwitchRow';
import { EventRow } from './EventRow';
import { EventSheet } from './EventSheet';

interface DiscountCardProps {
  villageId: string;
  context: PlanningContext;
}

export function DiscountCard({ villageId, context }: DiscountCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const isReadOnly = useIsReadOnly(villageId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { now } = context;
  // The controls change before the write ends, so that each of several quick taps counts.
  const [settings, showChanges] = useOptimistic(
    context.settings,
    (current, changes: Partial<Settings>) => ({ ...current, ...changes }),
  );
  const optionsAction = { label: 'Event options', onPress: () => setIsSheetOpen(true) };

  function changeSettings(changes: Partial<Settings>): void {
    startTransition(async () => {
      showChanges(changes);
      await dispatch(updateSettings(villageId, changes));
    });
  }

  return (
    <>
      <SectionHeader title="Discounts" action={isReadOnly ? undefined : optionsAction} />
      <ListCard>
        <View>
          <SwitchRow
            icon="ticket-confirmation"
            iconColor={colors.warning}
            title="Gold Pass"
            subtitle={`${settings.goldPassPct}% off cost and time`}
            value={settings.goldPass}
            isDisabled={isReadOnly}
            onChange={(goldPass) => changeSettings({ goldPass })}
          />
          {settings.goldPass && (
            <View style={styles.percents}>
              <ChipGroup
                values={catalog.goldPass.percents}
                selected={settings.goldPassPct}
                getLabel={formatPercent}
                isDisabled={isReadOnly}
                onSelect={(goldPassPct) => changeSettings({ goldPassPct })}
              />
            </View>
          )}
        </View>
        <EventRow settings={settings} now={now} isDisabled={isReadOnly} onChange={changeSettings} />
      </ListCard>
      {isSheetOpen && (
        <EventSheet
          settings={settings}
          now={now}
          onChange={changeSettings}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  percents: { paddingLeft: 36, paddingBottom: 12 },
});
