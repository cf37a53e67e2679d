import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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

/** A bottom sheet that is open while it is mounted and as tall as its content. */
export function Sheet({ title, subtitle, leading, onClose, children }: SheetProps): ReactElement {
  const modal = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    modal.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, []);

  // The modal also reports the closing animation that follows an unmount, when the ref is null.
  function handleDismiss(): void {
    if (modal.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={handleDismiss}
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
            <View style={layout.fill}>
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
  background: { borderRadius: radii.sheet, backgroundColor: colors.tabBar },
  handle: { width: 40, backgroundColor: colors.border },
  content: { gap: spacing.cardGap, paddingHorizontal: spacing.screen },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 4 },
});
