import type { ReactElement } from 'react';
import { getItemName } from '../../domain/catalog/catalog';
import { describeStep, type UpgradeTarget } from '../../domain/planner/upgradeLabels';
import { layout } from '../../theme/layout';
import { preventWrapping } from '../../utils/preventWrapping';
import { AppText } from '../Common/AppText';

interface UpgradeTitleProps {
  target: UpgradeTarget;
  /** The number of identical copies. */
  count?: number;
}

/** "X-Bow to 14 · ×2", with the name in bold. */
export function UpgradeTitle({ target, count = 1 }: UpgradeTitleProps): ReactElement {
  return (
    <AppText variant="strong" style={layout.shrink}>
      {getItemName(target.gameId)}{' '}
      <AppText variant="secondary">
        {preventWrapping(describeStep(target))}
        {count > 1 && ` · ×${count}`}
      </AppText>
    </AppText>
  );
}
