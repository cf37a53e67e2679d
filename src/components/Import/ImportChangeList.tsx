import type { ReactElement, ReactNode } from 'react';
import type { ImportPreview } from '../../domain/import/importPreview';
import { getTimerTarget } from '../../domain/planner/upgradeLabels';
import type { LevelChange } from '../../domain/village/levelChanges';
import type { Timer } from '../../domain/village/villageState';
import { calculateFinishTime } from '../../domain/workers/finishTime';
import { getWorkerKey } from '../../domain/workers/workers';
import { colors } from '../../theme/colors';
import { formatTimeLeft } from '../../utils/formatTime';
import { CardSectionList } from '../Common/CardSectionList';
import { Icon } from '../Common/Icon';
import { IconLabel } from '../Common/IconLabel';
import { ItemTile } from '../Common/ItemTile';
import { ListRow } from '../Common/ListRow';
import { TickingText } from '../Common/TickingText';
import { getLevelChangeKey, LevelChangeRow } from '../Items/LevelChangeRow';
import { UpgradeTitle } from '../Items/UpgradeTitle';

interface ImportChangeListProps {
  preview: ImportPreview;
  header: ReactNode;
}

export function ImportChangeList({ preview, header }: ImportChangeListProps): ReactElement {
  function renderTimerStatus(timer: Timer, sectionKey: string): ReactNode {
    if (sectionKey === 'ended') {
      return <Icon name="check-circle-outline" color={colors.success} />;
    }
    if (sectionKey === 'removed') {
      return <Icon name="timer-off-outline" color={colors.mutedText} />;
    }
    const finishesAt = calculateFinishTime(preview.state, timer);
    return (
      <IconLabel icon="clock-outline">
        <TickingText variant="secondary" getText={(now) => formatTimeLeft(finishesAt, now)} />
      </IconLabel>
    );
  }

  return (
    <CardSectionList<LevelChange | Timer>
      header={header}
      sections={[
        {
          key: 'levels',
          title: 'Levels changed',
          data: preview.isFirstImport ? [] : preview.levelChanges,
        },
        { key: 'added', title: 'Timers added', data: preview.addedTimers },
        { key: 'moved', title: 'Finish times changed', data: preview.movedTimers },
        { key: 'ended', title: 'Finished since the export', data: preview.endedTimers },
        { key: 'removed', title: 'Timers no longer running', data: preview.removedTimers },
        {
          key: 'firstLevels',
          title: 'Levels added',
          data: preview.isFirstImport ? preview.levelChanges : [],
        },
      ]}
      getRowKey={(row) => ('item' in row ? getLevelChangeKey(row) : getWorkerKey(row))}
      renderRow={(row, _index, sectionKey) =>
        'item' in row ? (
          <LevelChangeRow change={row} />
        ) : (
          <ListRow
            leading={<ItemTile gameId={row.gameId} size={36} />}
            title={<UpgradeTitle target={getTimerTarget(row)} />}
            trailing={renderTimerStatus(row, sectionKey)}
          />
        )
      }
    />
  );
}
