import campingTent from '@iconify-icons/game-icons/camping-tent';
import laurelsTrophy from '@iconify-icons/game-icons/laurels-trophy';
import padlock from '@iconify-icons/game-icons/padlock';
import spyglass from '@iconify-icons/game-icons/spyglass';
import unplugged from '@iconify-icons/game-icons/unplugged';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { GAME_FAILURE_TEXTS } from '../../api/gameFailure';
import type { ClanRefresh } from '../../hooks/useClanRefresh';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { AppButton } from '../Common/AppButton';
import { EmptyState } from '../Common/EmptyState';
import { Skeleton } from '../Common/Skeleton';
import { renderRefreshControl } from '../Common/renderRefreshControl';

const EMPTY_STATES = {
  notInWar: {
    glyph: campingTent,
    title: 'No war right now',
    message: 'The next war shows up here as soon as an opponent is found.',
  },
  privateWarLog: {
    glyph: padlock,
    title: 'This war log is private',
    message:
      'A leader can make it public in the game’s clan settings. League wars show either way.',
  },
  notInLeague: {
    glyph: laurelsTrophy,
    title: 'Not in a league right now',
    message: 'Rounds and standings show up here once the clan has a Clan War League group.',
  },
};

interface ClanPlaceholderProps {
  /** The server's answer. Undefined until there is one, which shows loading or the failure. */
  status: keyof typeof EMPTY_STATES | undefined;
  clanRefresh: ClanRefresh;
}

function PlaceholderContent({ status, clanRefresh }: ClanPlaceholderProps): ReactElement {
  const { failure, isRefreshing, refresh } = clanRefresh;
  if (status) {
    return (
      <EmptyState {...EMPTY_STATES[status]}>
        <AppButton
          variant="secondary"
          icon="refresh"
          label="Check again"
          isLoading={isRefreshing}
          onPress={refresh}
        />
      </EmptyState>
    );
  }
  if (!failure) {
    return <Skeleton headerHeight={210} />;
  }
  const { title, advice } = GAME_FAILURE_TEXTS[failure];
  return (
    <EmptyState
      glyph={failure === 'notFound' ? spyglass : unplugged}
      color={colors.warning}
      title={title}
      message={advice}
    >
      <AppButton icon="refresh" label="Try again" onPress={refresh} />
    </EmptyState>
  );
}

export function ClanPlaceholder(props: ClanPlaceholderProps): ReactElement {
  const { isRefreshing, refresh } = props.clanRefresh;
  return (
    <ScrollView
      contentContainerStyle={layout.screenContent}
      refreshControl={renderRefreshControl(isRefreshing, refresh)}
    >
      <PlaceholderContent {...props} />
    </ScrollView>
  );
}
