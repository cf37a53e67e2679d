import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffectEvent, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCloseOnBlur } from '../../hooks/useCloseOnBlur';
import { colors } from '../../theme/colors';
import { layout, radii, spacing } from '../../theme/layout';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

const MAX_HEIGHT_RATIO = 0.9;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** A tile or shield before the title. */
  leading?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />;
}

function ModalContainer({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

/** A bottom sheet that is open while it is mounted and as tall as its content. */
export function Sheet({ title, subtitle, leading, onClose, children }: SheetProps): ReactElement {
  const modal = useRef<BottomSheetModal>(null);
  const titleView = useRef<View>(null);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useCloseOnBlur(onClose);

  // A layout effect is also cleaned up when a blurred screen freezes before it can unmount the sheet.
  useLayoutEffect(() => {
    const sheet = modal.current;
    sheet?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => {
      subscription.remove();
      // Unlike the close that follows an unmount, this one is not cancelled by the keyboard hiding.
      sheet?.dismiss();
      Keyboard.dismiss();
    };
  }, []);

  // Android has no modal accessibility container, so TalkBack's focus is moved to the title.
  function focusTitle(index: number): void {
    if (Platform.OS === 'android' && index === 0 && titleView.current) {
      AccessibilityInfo.sendAccessibilityEvent(titleView.current, 'focus');
    }
  }

  // The modal also reports the closing animation that follows an unmount, when the ref is null.
  function handleDismiss(): void {
    if (modal.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modal}
      onChange={focusTitle}
      onDismiss={handleDismiss}
      containerComponent={ModalContainer}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.screen }]}
        >
          <View style={styles.header}>
            {leading}
            <View ref={titleView} accessible style={layout.fill}>
              <AppText variant="title" role="heading">
                {title}
              </AppText>
              {subtitle && <AppText variant="secondary">{subtitle}</AppText>}
            </View>
            <RoundButton icon="close" label="Close" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  background: { borderRadius: radii.sheet, backgroundColor: colors.tabBar },
  handle: { width: 40, backgroundColor: colors.border },
  content: { gap: spacing.cardGap, paddingHorizontal: spacing.screen },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 4 },
});
