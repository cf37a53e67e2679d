import type { ReactElement } from 'react';
import type { BackupEntry } from '../../api/backupsApi';
import { getHallStyle } from '../../theme/hallStyles';
import { BackupSummaryCard } from '../Backups/BackupSummaryCard';
import { AppButton } from '../Common/AppButton';
import { EmptyState } from '../Common/EmptyState';
import { Screen } from '../Common/Screen';

interface RestoreOfferProps {
  entry: BackupEntry;
  onAccept: () => void;
  onDecline: () => void;
}

export function RestoreOffer({ entry, onAccept, onDecline }: RestoreOfferProps): ReactElement {
  const highestHall = Math.max(...entry.summary.villages.map(({ townHall }) => townHall));
  const footer = (
    <>
      <AppButton label="Restore latest backup" onPress={onAccept} />
      <AppButton label="Not now" variant="secondary" onPress={onDecline} />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        image={getHallStyle(highestHall).cover}
        title="Welcome back"
        message="Bring your villages to this phone and carry on where you left off."
      >
        <BackupSummaryCard entry={entry} />
      </EmptyState>
    </Screen>
  );
}
