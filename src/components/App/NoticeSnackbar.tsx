import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { noticeDismissed } from '../../store/noticeSlice';
import { undoLastChange } from '../../store/villages/changeVillage';
import { colors } from '../../theme/colors';
import { layout, radii, sizes, spacing } from '../../theme/layout';
import { textStyles } from '../../theme/typography';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { focusedFooter } from '../Common/ScreenFooter';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

export function NoticeSnackbar(): ReactElement | null {
  const dispatch = useAppDispatch();
  const services = useServices();
  const { current: notice, undo, sequenceNumber } = useAppSelector((state) => state.notice);
  const footer = useSyncExternalStore(focusedFooter.subscribe, focusedFooter.getValue);

  useAnnouncement(notice?.message);

  useEffect(() => {
    if (!notice) {
      return;
    }
    services.playHaptic();
    // The keyboard would hide the message.
    if (notice.isError) {
      Keyboard.dismiss();
    }
  }, [notice, services]);

  if (!notice) {
    return null;
  }
  const undoAction = {
    label: 'Undo',
    labelStyle: textStyles.strong,
    onPress: () => void dispatch(undoLastChange()),
  };
  return (
    <Snackbar
      key={sequenceNumber}
      visible
      duration={undo || notice.isError ? LONG_DURATION_MS : SHORT_DURATION_MS}
      action={undo ? undoAction : undefined}
      onDismiss={() => dispatch(noticeDismissed())}
      onIconPress={() => dispatch(noticeDismissed())}
      iconAccessibilityLabel="Dismiss message"
      wrapperStyle={{ bottom: footer?.offset ?? sizes.tabBar }}
      style={styles.snackbar}
    >
      <View style={layout.row}>
        <Icon
          name={notice.isError ? 'alert-circle' : 'check-circle'}
          size={20}
          color={notice.isError ? colors.danger : colors.accentText}
        />
        <AppText variant="secondary" color={colors.text} style={layout.fill}>
          {notice.message}
        </AppText>
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: spacing.screen, borderRadius: radii.button },
});
