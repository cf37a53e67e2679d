import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listSessions, MAX_SESSION_COUNT, parseSessionTime } from '../../domain/reminders/reminder';
import type { VillageRecord } from '../../domain/village/villageRecord';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { deleteReminder, saveReminder } from '../../store/reminders/reminderThunks';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatClockTime } from '../../utils/formatTime';
import { createTimeOfDay } from '../../utils/timeOfDay';
import { AppText } from '../Common/AppText';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { RoundButton } from '../Common/RoundButton';
import { SectionHeader } from '../Common/SectionHeader';
import { Toggle } from '../Common/Toggle';
import { Touchable } from '../Common/Touchable';

const DEFAULT_TIME = '19:00';

function convertTimeToDate(time: string): Date {
  const { hour, minute } = parseSessionTime(time);
  return createTimeOfDay(hour, minute);
}

export function SessionReminders({ record }: { record: VillageRecord }): ReactElement | null {
  const dispatch = useAppDispatch();
  const { DateTimePicker } = useServices();
  const villageId = record.village.id;
  const isReadOnly = useIsReadOnly(villageId);
  const [draft, setDraft] = useState<{ id?: string; time: string } | null>(null);
  const sessions = listSessions(record.reminders);

  function saveDraft(date: Date): void {
    const time = lightFormat(date, 'HH:mm');
    void dispatch(saveReminder(villageId, { id: draft?.id, kind: 'session', time, enabled: true }));
    setDraft(null);
  }

  if (isReadOnly && sessions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Daily sessions" />
      <ListCard>
        {sessions.map((session) => {
          const clockTime = formatClockTime(convertTimeToDate(session.time).getTime());
          return (
            <View key={session.id} style={layout.row}>
              <Touchable
                aria-label={`Change the ${clockTime} session`}
                disabled={isReadOnly}
                onPress={() => setDraft(session)}
                style={styles.time}
              >
                <AppText variant="title" color={session.enabled ? colors.text : colors.mutedText}>
                  {clockTime}
                </AppText>
                <AppText variant="secondary">Every day</AppText>
              </Touchable>
              <RoundButton
                icon="trash-can-outline"
                label={`Remove the ${clockTime} session`}
                variant="plain"
                color={colors.mutedText}
                isDisabled={isReadOnly}
                onPress={() => void dispatch(deleteReminder(villageId, session.id))}
              />
              <Toggle
                label={`Session at ${clockTime}`}
                value={session.enabled}
                isDisabled={isReadOnly}
                onChange={(enabled) =>
                  void dispatch(saveReminder(villageId, { ...session, enabled }))
                }
              />
            </View>
          );
        })}
        {!isReadOnly && sessions.length < MAX_SESSION_COUNT && (
          <ListRow
            icon="alarm-plus"
            title="Add a daily session"
            subtitle="A reminder at the same time every day"
            accessibilityLabel="Add a daily session"
            onPress={() => setDraft({ time: DEFAULT_TIME })}
          />
        )}
      </ListCard>
      {draft && (
        <DateTimePicker
          title="Session time"
          mode="time"
          value={convertTimeToDate(draft.time)}
          onConfirm={saveDraft}
          onDismiss={() => setDraft(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ time: { flex: 1, paddingVertical: 10 } });
