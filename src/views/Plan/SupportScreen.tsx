import heartTower from '@iconify-icons/game-icons/heart-tower';
import type { ReactElement } from 'react';
import { AppText } from '../../components/Common/AppText';
import { EmptyState } from '../../components/Common/EmptyState';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { OfferList } from '../../components/Plan/OfferList';
import { colors } from '../../theme/colors';

export function SupportScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Support the app" />}>
      <EmptyState
        glyph={heartTower}
        color={colors.danger}
        title="Enjoying Buildkeep?"
        message="A tip helps pay for the server and for keeping up with each game update."
      >
        <OfferList kinds={['contribution']} />
        <AppText variant="caption" align="center">
          Tips are optional. They unlock no features, add no villages and give nothing in the game.
        </AppText>
      </EmptyState>
    </Screen>
  );
}
