import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../sharing';

export const deviceSharing: Sharing = {
  async shareView(view) {
    await shareAsync(await captureRef(view, { format: 'png' }), { mimeType: 'image/png' });
  },
};
