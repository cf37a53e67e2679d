import laurelsTrophy from '@iconify-icons/game-icons/laurels-trophy';
import padlock from '@iconify-icons/game-icons/padlock';
import type { ReactElement } from 'react';
import { getItem } from '../../domain/catalog/catalog';
import { GAME_IDS } from '../../domain/catalog/gameIds';
import { CATEGORY_BY_WORKER_TYPE, type Category } from '../../domain/planner/priority';
import { getHallLevel } from '../../domain/village/structures';
import type { VillageState } from '../../domain/village/villageState';
import { colors } from '../../theme/colors';
import { EmptyState } from '../Common/EmptyState';
import { NoBuilderBase } from '../Villages/NoBuilderBase';

const FACILITIES = { lab: getItem(GAME_IDS.laboratory), pet: getItem(GAME_IDS.petHouse) };

/** Explains a category without any startable or locked upgrade. */
export function EmptyQueue({
  state,
  category,
}: {
  state: VillageState;
  category: Category;
}): ReactElement {
  if (category === 'builderBase' && getHallLevel(state, 'builder') === 0) {
    return <NoBuilderBase />;
  }
  if (category === 'lab' || category === 'pet') {
    const { name, levels } = FACILITIES[category];
    const firstHall = levels[0]?.thRequired ?? 0;
    if (getHallLevel(state, 'home') < firstHall) {
      return (
        <EmptyState
          glyph={padlock}
          title="Not open yet"
          message={`The ${name} comes with Town Hall ${firstHall}.`}
        />
      );
    }
  }
  const isRunning = state.timers.some(
    (timer) => CATEGORY_BY_WORKER_TYPE[timer.workerType] === category,
  );
  return (
    <EmptyState
      glyph={laurelsTrophy}
      color={colors.warning}
      title={isRunning ? 'All under way' : 'All maxed'}
      message={
        isRunning
          ? 'Everything that can start here is already upgrading.'
          : 'There is nothing left to upgrade here. Well played, Chief.'
      }
    />
  );
}
