import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useCloseOnBlur } from '../../hooks/useCloseOnBlur';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { AppButton } from './AppButton';
import { AppText } from './AppText';

interface AppDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  dismissLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
  children?: ReactNode;
}

/** Open while it is mounted. Text input belongs in a `Sheet`, which avoids the keyboard. */
export function AppDialog(props: AppDialogProps): ReactElement {
  const { title, message, confirmLabel, dismissLabel = 'Cancel', onConfirm, onDismiss } = props;
  useCloseOnBlur(onDismiss);
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <View style={styles.content}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {message && <AppText color={colors.mutedText}>{message}</AppText>}
          {props.children}
          <View style={styles.actions}>
            <AppButton
              isCompact
              variant="secondary"
              label={dismissLabel}
              onPress={onDismiss}
              style={styles.action}
            />
            <AppButton
              isCompact
              variant={props.isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              isLoading={props.isLoading}
              onPress={onConfirm}
              style={styles.action}
            />
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radii.sheet, marginHorizontal: spacing.screen },
  content: { gap: spacing.cardGap, marginTop: 0, padding: 20 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap, marginTop: 8 },
  action: { flexGrow: 1 },
});
