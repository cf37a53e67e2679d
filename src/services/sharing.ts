import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface Sharing {
  /** Captures the view as a PNG image and opens the system share sheet. */
  shareView(view: RefObject<View | null>): Promise<void>;
}
