import { useState, type ReactElement } from 'react';
import { catalog, getBoostDefinition, getItemName } from '../../domain/catalog/catalog';
import { GAME_IDS } from '../../domain/catalog/gameIds';
import type { BoostKey } from '../../domain/catalog/types';
import type { PlanningContext } from '../../domain/planner/planningContext';
import { getLevel } from '../../domain/village/structures';
import { getCooldownEnd } from '../../domain/workers/helperShifts';
import { listHelperStatuses, type HelperStatus } from '../../domain/workers/helperStatus';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useAppDispatch } from '../../store/hooks';
import { logPotion } from '../../store/villages/loggingThunks';
import { colors } from '../../theme/colors';
import { formatDuration, formatTimeLeft } from '../../utils/formatTime';
import { AppButton } from '../Common/AppButton';
import { ChipGroup } from '../Common/ChipGroup';
import { ItemTile } from '../Common/ItemTile';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { Pill } from '../Common/Pill';
import { SectionHeader } from '../Common/SectionHeader';
import { Sheet } from '../Common/Sheet';
import { Stepper } from '../Common/Stepper';
import { BOOST_ICONS } from './BoardSummary';

const MAX_POTION_COUNT = 10;
const WORKER_BOOST_KEYS = catalog.boosts
  .filter((boost) => boost.workerTypes.length > 0)
  .map((boost) => boost.key);

interface BoostsSheetProps {
  villageId: string;
  context: PlanningContext;
  onClose: () => void;
}

function ReadinessPill({ status, endsAt }: Pick<HelperStatus, 'status' | 'endsAt'>): ReactElement {
  if (status === 'ready') {
    return <Pill label="Ready" color={colors.success} />;
  }
  if (status === 'working') {
    return <Pill label={(now) => `Working · ${formatTimeLeft(endsAt, now, 1)}`} />;
  }
  return <Pill color={colors.mutedText} label={(now) => `In ${formatTimeLeft(endsAt, now)}`} />;
}

function BoostStatusList({ state, now }: Pick<PlanningContext, 'state' | 'now'>): ReactElement {
  const clockTowerReadyAt = getCooldownEnd(state, GAME_IDS.clockTower);
  return (
    <ListCard>
      {state.boosts
        .filter((boost) => boost.endsAt > now)
        .map(({ key, endsAt }) => (
          <ListRow
            key={`${key}-${endsAt}`}
            icon={BOOST_ICONS[key]}
            iconColor={colors.elixir}
            title={key === 'clockTowerPotion' ? 'Clock Tower boost' : getBoostDefinition(key).name}
            trailing={
              <Pill
                color={colors.elixir}
                label={(tickAt) => `${formatTimeLeft(endsAt, tickAt)} left`}
              />
            }
          />
        ))}
      {listHelperStatuses(state, now).map(({ item, level, timer, status, endsAt }) => (
        <ListRow
          key={item.gameId}
          leading={<ItemTile gameId={item.gameId} size={36} level={level} />}
          title={item.name}
          subtitle={timer && `On ${getItemName(timer.gameId)}`}
          trailing={<ReadinessPill status={status} endsAt={endsAt} />}
        />
      ))}
      {getLevel(state, GAME_IDS.clockTower) > 0 && (
        <ListRow
          leading={<ItemTile gameId={GAME_IDS.clockTower} size={36} />}
          title="Clock Tower"
          trailing={
            <ReadinessPill
              status={clockTowerReadyAt > now ? 'cooldown' : 'ready'}
              endsAt={clockTowerReadyAt}
            />
          }
        />
      )}
    </ListCard>
  );
}

export function BoostsSheet({ villageId, context, onClose }: BoostsSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const isReadOnly = useIsReadOnly(villageId);
  const [boostKey, setBoostKey] = useState<BoostKey>('builderPotion');
  const [count, setCount] = useState(1);
  const { name, multiplier, durationSeconds } = getBoostDefinition(boostKey);
  const [savePotion] = useAsyncAction(async () => {
    if (await dispatch(logPotion(villageId, boostKey, count))) {
      onClose();
    }
  });
  return (
    <Sheet title="Boosts and helpers" subtitle="Assign a helper from its upgrade" onClose={onClose}>
      <BoostStatusList state={context.state} now={context.now} />
      <SectionHeader title="Just used a potion?" />
      <ChipGroup
        values={WORKER_BOOST_KEYS}
        selected={boostKey}
        getLabel={(key) => getBoostDefinition(key).name}
        onSelect={setBoostKey}
      />
      <ListCard>
        <ListRow
          title="How many"
          subtitle={`${multiplier}× for ${formatDuration(count * durationSeconds)}`}
          trailing={
            <Stepper
              label="potions"
              value={count}
              min={1}
              max={MAX_POTION_COUNT}
              onChange={setCount}
            />
          }
        />
      </ListCard>
      <AppButton label={`Log ${name}`} isDisabled={isReadOnly} onPress={savePotion} />
    </Sheet>
  );
}
