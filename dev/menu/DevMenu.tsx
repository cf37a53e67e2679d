import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { layout } from '../../src/theme/layout';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { NotificationsSection } from './NotificationsSection';

export interface DevSectionProps {
  /** Unmounts the app, runs `whileStopped`, then starts the app again and closes the menu. */
  restartApp: (whileStopped: () => Promise<unknown>) => void;
}

export function DevMenu(props: DevSectionProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={layout.screenContent}>
      <DataSection {...props} />
      <AccountSection {...props} />
      <NotificationsSection {...props} />
    </ScrollView>
  );
}
