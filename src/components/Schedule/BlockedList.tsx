import type { ReactElement } from 'react';
import { getUpgradeTarget } from '../../domain/planner/upgradeLabels';
import type { BlockedUpgrade } from '../../domain/schedule/taskGraph';
import { colors } from '../../theme/colors';
import { Icon } from '../Common/Icon';
import { ItemTile } from '../Common/ItemTile';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { SectionHeader } from '../Common/SectionHeader';
import { UpgradeTitle } from '../Items/UpgradeTitle';

export function BlockedList({ blocked }: { blocked: BlockedUpgrade[] }): ReactElement | null {
  if (blocked.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Blocked" detail={blocked.length} />
      <ListCard>
        {blocked.map(({ upgrade, reason }, index) => (
          <ListRow
            key={index}
            leading={<ItemTile gameId={upgrade.item.gameId} size={36} />}
            title={<UpgradeTitle target={getUpgradeTarget(upgrade)} />}
            subtitle={reason}
            trailing={<Icon name="lock" size={18} color={colors.mutedText} />}
          />
        ))}
      </ListCard>
    </>
  );
}
