import coinsPile from '@iconify-icons/game-icons/coins-pile';
import crossedSwords from '@iconify-icons/game-icons/crossed-swords';
import scales from '@iconify-icons/game-icons/scales';
import trophyCup from '@iconify-icons/game-icons/trophy-cup';
import type { ReactElement } from 'react';
import { PLAYSTYLE_LABELS, PLAYSTYLE_SUMMARIES } from '../../domain/planner/playstyles';
import type { Playstyle } from '../../domain/village/village';
import { colors } from '../../theme/colors';
import { Glyph } from '../Common/Glyph';
import { Icon } from '../Common/Icon';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';

const PLAYSTYLE_GLYPHS = {
  farming: coinsPile,
  war: crossedSwords,
  trophy: trophyCup,
  balanced: scales,
};

export function PlaystyleCard({
  playstyle,
  onPress,
}: {
  playstyle: Playstyle;
  onPress: () => void;
}): ReactElement {
  return (
    <ListCard>
      <ListRow
        leading={<Glyph glyph={PLAYSTYLE_GLYPHS[playstyle]} size={28} color={colors.warning} />}
        title={`${PLAYSTYLE_LABELS[playstyle]} playstyle`}
        subtitle={PLAYSTYLE_SUMMARIES[playstyle]}
        trailing={<Icon name="tune-variant" />}
        hasChevron={false}
        onPress={onPress}
      />
    </ListCard>
  );
}
