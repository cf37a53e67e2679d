import type { ReactElement } from 'react';
import { GAME_FAILURE_TEXTS } from '../../api/gameFailure';
import type { ClanRefresh } from '../../hooks/useClanRefresh';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTickingValue } from '../../hooks/useTickingValue';
import { formatAge } from '../../utils/formatTime';
import { Banner } from '../Common/Banner';
import { OfflineBanner } from '../Common/OfflineBanner';

interface RefreshBannerProps {
  clanRefresh: ClanRefresh;
  /** Of the cached copy on the screen, if there is one. */
  fetchedAt: number | undefined;
}

/** Says why the screen shows a cached copy and how old it is. Renders nothing after a success. */
export function RefreshBanner({
  clanRefresh: { failure, refresh },
  fetchedAt,
}: RefreshBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  const ageText = useTickingValue((now) =>
    fetchedAt === undefined ? '' : `Last updated ${formatAge(fetchedAt, now)}.`,
  );
  if (!failure) {
    return null;
  }
  const { title, advice } = GAME_FAILURE_TEXTS[failure];
  const action = isOnline ? { label: 'Retry', onPress: refresh } : undefined;
  return failure === 'offline' ? (
    <OfflineBanner action={action}>{ageText || advice}</OfflineBanner>
  ) : (
    <Banner tone="warning" title={`${title}.`} action={action}>
      {ageText || advice}
    </Banner>
  );
}
