import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../sharing';

export const deviceSharing: Sharing = {
  async shareView(view) {
    const path = await captureRef(view, { format: 'png' });
    // The capture is a plain path on iOS and a file URI on Android.
    const uri = path.startsWith('file://') ? path : `file://${path}`;
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
