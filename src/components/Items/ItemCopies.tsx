import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { GameItem } from '../../domain/catalog/types';
import { canEditGearUp, listSettableLevels } from '../../domain/logging/setLevels';
import { describeStep, getTimerTarget } from '../../domain/planner/upgradeLabels';
import { countUnbuiltCopies } from '../../domain/village/merges';
import {
  countIdleCopies,
  createCopy,
  getStructures,
  isSameCopy,
} from '../../domain/village/structures';
import type { Copy, Structure, VillageState } from '../../domain/village/villageState';
import { listJobs } from '../../domain/workers/jobs';
import { getWorkerKey, getWorkerName } from '../../domain/workers/workers';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { colors } from '../../theme/colors';
import { formatTimeLeft } from '../../utils/formatTime';
import { Icon } from '../Common/Icon';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { Pill } from '../Common/Pill';
import { LevelEditor } from './LevelEditor';
import { WallEditor } from './WallEditor';

interface ItemCopiesProps {
  villageId: string;
  state: VillageState;
  item: GameItem;
}

/** Lists the idle copies from the highest level down, then the unbuilt ones. */
function listIdleGroups(state: VillageState, item: GameItem): Structure[] {
  const unbuilt = { ...createCopy(item.gameId, 0), count: countUnbuiltCopies(state, item) };
  const idle = getStructures(state, item.gameId).map((group) => ({
    ...group,
    count: countIdleCopies(state, group),
  }));
  return [unbuilt, ...idle].filter(({ count }) => count > 0).reverse();
}

function describeGroup(
  item: GameItem,
  { level, count, gearedUp, superchargeLevel }: Structure,
): string {
  const missingLabel = item.countByHall ? 'Not built' : 'Not unlocked';
  const parts = [
    level > 0 ? `Level ${level}` : missingLabel,
    gearedUp && 'geared up',
    superchargeLevel > 0 && `supercharge ${superchargeLevel}`,
    count > 1 && `×${count}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

export function ItemCopies({ villageId, state, item }: ItemCopiesProps): ReactElement {
  const [editedCopy, setEditedCopy] = useState<Copy | null>(null);
  const levels = listSettableLevels(state, item);
  const isEditable = !useIsReadOnly(villageId) && levels.length > 1;
  const jobs = listJobs(state).filter(({ timer }) => timer.gameId === item.gameId);

  if (editedCopy && item.kind === 'wall') {
    return (
      <WallEditor
        villageId={villageId}
        state={state}
        wall={item}
        onSaved={() => setEditedCopy(null)}
      />
    );
  }
  return (
    <ListCard>
      {jobs.map(({ timer, finishesAt }) => (
        <ListRow
          key={getWorkerKey(timer)}
          title={
            timer.level > 0
              ? `Level ${timer.level} ${describeStep(getTimerTarget(timer))}`
              : 'Being built'
          }
          subtitle={getWorkerName(timer)}
          trailing={<Pill icon="hammer" label={(now) => formatTimeLeft(finishesAt, now)} />}
        />
      ))}
      {listIdleGroups(state, item).map((group) => {
        const title = describeGroup(item, group);
        const isEdited = editedCopy !== null && isSameCopy(editedCopy, group);
        return (
          <View key={title}>
            <ListRow
              title={title}
              subtitle={isEdited && group.count > 1 && 'Changing one of them'}
              accessibilityLabel={`Edit ${title}`}
              hasChevron={false}
              trailing={
                isEditable && (
                  <Icon
                    name={isEdited ? 'chevron-up' : 'pencil-outline'}
                    size={20}
                    color={colors.accentText}
                  />
                )
              }
              onPress={isEditable ? () => setEditedCopy(isEdited ? null : group) : undefined}
            />
            {isEdited && (
              <LevelEditor
                villageId={villageId}
                copy={group}
                levels={levels}
                hasGearUpSwitch={canEditGearUp(state, group)}
                onSaved={() => setEditedCopy(null)}
              />
            )}
          </View>
        );
      })}
    </ListCard>
  );
}
