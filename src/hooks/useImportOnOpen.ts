import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState, Platform } from 'react-native';
import { useAppDispatch } from '../store/hooks';
import { findNewerClipboardExport } from '../store/villages/importThunks';
import { useForegroundEffect } from './useForegroundEffect';

/** Opens the preview of a newer export on the clipboard, once for each export. */
export function useImportOnOpen(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const offeredExportKey = useRef('');

  async function offerClipboardExport(): Promise<void> {
    const villageExport = await dispatch(findNewerClipboardExport());
    const exportKey = `${villageExport?.playerTag}-${villageExport?.exportedAt}`;
    if (villageExport && exportKey !== offeredExportKey.current) {
      offeredExportKey.current = exportKey;
      navigation.navigate('ImportPreview', { villageExport });
    }
  }

  useForegroundEffect(() => void offerClipboardExport());

  const handleOpen = useEffectEvent(() => void offerClipboardExport());
  useEffect(() => {
    handleOpen();
    // Android only allows a clipboard read once the window has focus, which follows the foreground event.
    const subscription =
      Platform.OS === 'android' ? AppState.addEventListener('focus', handleOpen) : undefined;
    return () => subscription?.remove();
  }, []);
}
