import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getTimerTarget } from '../../domain/planner/upgradeLabels';
import type { VillageRecord } from '../../domain/village/villageRecord';
import { listEndedJobs } from '../../domain/workers/jobs';
import { getWorkerKey } from '../../domain/workers/workers';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatAge } from '../../utils/formatTime';
import { IconLabel } from '../Common/IconLabel';
import { ItemTile } from '../Common/ItemTile';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { SectionHeader } from '../Common/SectionHeader';
import { TickingText } from '../Common/TickingText';
import { UpgradeTitle } from '../Items/UpgradeTitle';

/** The timers that have ended since the village was last imported or edited. */
export function FinishedSection({
  record,
  now,
}: {
  record: VillageRecord;
  now: number;
}): ReactElement | null {
  const jobs = listEndedJobs(record.state, now).reverse();
  if (jobs.length === 0) {
    return null;
  }
  return (
    <View role="list" aria-label="Finished" style={layout.cardStack}>
      <SectionHeader title="Finished" detail={jobs.length} dotColor={colors.mutedText} />
      <ListCard>
        {jobs.map(({ timer, finishesAt }) => (
          <ListRow
            key={getWorkerKey(timer)}
            leading={<ItemTile gameId={timer.gameId} size={36} />}
            title={<UpgradeTitle target={getTimerTarget(timer)} />}
            trailing={
              <IconLabel icon="check" color={colors.success}>
                <TickingText
                  variant="caption"
                  getText={(tickAt) => formatAge(finishesAt, tickAt)}
                />
              </IconLabel>
            }
          />
        ))}
      </ListCard>
    </View>
  );
}
