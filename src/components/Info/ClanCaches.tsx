import { useState, type ReactElement } from 'react';
import type { Clan } from '../../domain/clans/clan';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectClans } from '../../store/clans/clanSelectors';
import { clearUnfollowedClans } from '../../store/clans/followThunks';
import { selectNow } from '../../store/clockSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { formatCount } from '../../utils/formatNumber';
import { formatDayAndTime } from '../../utils/formatTime';
import { ClanRow } from '../Clans/ClanRow';
import { AppButton } from '../Common/AppButton';
import { AppDialog } from '../Common/AppDialog';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';

function describeCache({ fetchedAt }: Clan, now: number): string {
  return fetchedAt === 0 ? 'Not loaded yet' : `Saved: ${formatDayAndTime(fetchedAt, now)}`;
}

export function ClanCaches(): ReactElement {
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const clans = useAppSelector(selectClans);
  const [isConfirming, setIsConfirming] = useState(false);
  const [clearCaches, isClearing] = useAsyncAction(async () => {
    await dispatch(clearUnfollowedClans());
    setIsConfirming(false);
  });
  const unfollowedNames = clans.filter(({ followed }) => !followed).map(({ name }) => name);
  return (
    <>
      <ListCard>
        {clans.map((clan) => (
          <ClanRow key={clan.tag} clan={clan} subtitle={describeCache(clan, now)} />
        ))}
        {clans.length === 0 && (
          <ListRow
            icon="shield-sword-outline"
            iconColor={colors.mutedText}
            title="No clans saved"
            subtitle="A clan you open is kept for reading offline."
          />
        )}
      </ListCard>
      {unfollowedNames.length > 0 && (
        <AppButton
          isCompact
          variant="secondary"
          label={`Clear ${formatCount(unfollowedNames.length, 'unfollowed clan')}`}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <AppDialog
          isDestructive
          title="Clear saved copies?"
          message={`${unfollowedNames.join(', ')} will need a connection to open again.`}
          confirmLabel="Clear"
          isLoading={isClearing}
          onConfirm={clearCaches}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
