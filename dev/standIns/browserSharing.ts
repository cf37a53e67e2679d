import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../../src/services/sharing';

/** Downloads the image that a phone would pass to its share sheet. */
export const browserSharing: Sharing = {
  async shareView(view) {
    const link = document.createElement('a');
    link.href = await captureRef(view, { format: 'png', result: 'data-uri' });
    link.download = 'buildkeep.png';
    link.click();
  },
};
