import { useState, type ReactElement } from 'react';
import { getMissionTitle, type TrackedMission } from '../../domain/missions/mission';
import { parseAmount } from '../../domain/missions/parseAmount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useAppDispatch } from '../../store/hooks';
import { correctMission, deleteMission } from '../../store/missions/missionThunks';
import { formatExactNumber } from '../../utils/formatNumber';
import { formatShortDate } from '../../utils/formatTime';
import { AppButton } from '../Common/AppButton';
import { AppDialog } from '../Common/AppDialog';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Sheet } from '../Common/Sheet';
import { TextField } from '../Common/TextField';
import { MissionMeter } from './MissionMeter';
import { MissionTile } from './MissionTile';

interface MissionSheetProps {
  villageId: string;
  mission: TrackedMission;
  now: number;
  onClose: () => void;
}

function describeCounting({ currency, correction }: TrackedMission): string {
  const rule = currency
    ? 'Counts upgrades started during the mission, after your discounts.'
    : 'Counts Builder’s Apprentice and Lab Assistant shifts that you import or log.';
  if (correction === 0) {
    return rule;
  }
  return `${rule} You ${correction > 0 ? 'added' : 'removed'} ${formatExactNumber(Math.abs(correction))} by hand.`;
}

export function MissionSheet({
  villageId,
  mission,
  now,
  onClose,
}: MissionSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const isReadOnly = useIsReadOnly(villageId);
  const [text, setText] = useState(formatExactNumber(mission.progress));
  const [error, setError] = useState<string | null>(null);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const title = getMissionTitle(mission);

  const [saveProgress, isSaving] = useAsyncAction(async () => {
    const result = parseAmount(text, mission.currency, 0);
    setError(result.ok ? null : result.message);
    if (result.ok && (await dispatch(correctMission(villageId, mission, result.amount)))) {
      onClose();
    }
  });
  const [confirmDeletion, isDeleting] = useAsyncAction(async () => {
    await dispatch(deleteMission(villageId, mission.id));
    onClose();
  });

  return (
    <Sheet
      title={title}
      subtitle={`${formatShortDate(mission.startsAt)} to ${formatShortDate(mission.endsAt - 1)}`}
      leading={<MissionTile currency={mission.currency} />}
      onClose={onClose}
    >
      <Card>
        <MissionMeter mission={mission} now={now} />
        <AppText variant="secondary">{describeCounting(mission)}</AppText>
      </Card>
      {!isReadOnly && (
        <>
          <TextField
            isInSheet
            label="Progress so far"
            hint="Correct it here, and counting goes on from there."
            value={text}
            error={error}
            onChangeText={setText}
            onSubmitEditing={saveProgress}
            keyboardType={mission.currency ? 'numbers-and-punctuation' : 'number-pad'}
            autoCorrect={false}
            selectTextOnFocus
          />
          <AppButton label="Save progress" onPress={saveProgress} isLoading={isSaving} />
          <AppButton
            variant="secondary"
            icon="trash-can-outline"
            label="Delete mission"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </>
      )}
      {isConfirmingDeletion && (
        <AppDialog
          isDestructive
          title="Delete this mission?"
          message={`“${title}” is removed. Your village and its history stay as they are.`}
          confirmLabel="Delete"
          isLoading={isDeleting}
          onConfirm={confirmDeletion}
          onDismiss={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Sheet>
  );
}
