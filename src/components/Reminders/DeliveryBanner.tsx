import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { checkPermission } from '../../store/reminders/reminderThunks';
import { Banner } from '../Common/Banner';

/** Android 14 denies exact alarms by default, and expo-notifications cannot read that setting. */
const ANDROID_14_API_LEVEL = 34;

/** Names whatever keeps enabled reminders from arriving on time, with the action that fixes it. */
export function DeliveryBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const services = useServices();
  const { permission, hasSyncFailed } = useAppSelector((state) => state.notifications);
  const settingsAction = { label: 'Settings', onPress: () => void services.openSystemSettings() };

  function requestPermission(): void {
    void dispatch(checkPermission({ canPrompt: true }));
  }

  if (permission === 'denied' || permission === 'undetermined') {
    return (
      <Banner
        tone="warning"
        icon="bell-off-outline"
        title="Notifications are off."
        action={
          permission === 'denied' ? settingsAction : { label: 'Allow', onPress: requestPermission }
        }
      >
        Your reminders are saved and start once you allow them.
      </Banner>
    );
  }
  if (hasSyncFailed) {
    return (
      <Banner
        tone="danger"
        title="Not scheduled."
        action={{ label: 'Try again', onPress: requestPermission }}
      >
        Your reminders are saved, but the phone did not accept them.
      </Banner>
    );
  }
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL) {
    return (
      <Banner tone="info" icon="alarm" action={settingsAction}>
        Reminders can arrive late unless “Alarms & reminders” is allowed for Buildkeep.
      </Banner>
    );
  }
  return null;
}
