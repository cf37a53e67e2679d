import type { ReactElement } from 'react';
import type { BoostKey } from '../../domain/catalog/types';
import {
  calculateMaxSavedSeconds,
  listExtraResources,
  listSavedSeconds,
} from '../../domain/costs/potionEffect';
import type { PlanningContext } from '../../domain/planner/planningContext';
import { colors } from '../../theme/colors';
import { sumBy } from '../../utils/collections';
import { formatDuration } from '../../utils/formatTime';
import { AppText } from '../Common/AppText';
import { CostLabel } from '../Common/PriceLabel';

interface PotionResultProps {
  context: PlanningContext;
  boostKey: BoostKey;
  count: number;
}

function describeSavings(savedSeconds: number[]): string {
  if (savedSeconds.length === 1) {
    return 'On 1 running upgrade';
  }
  const largestSeconds = Math.max(...savedSeconds);
  const prefix = savedSeconds.every((seconds) => seconds === largestSeconds) ? '' : 'Up to ';
  return `${prefix}${formatDuration(largestSeconds)} on each of ${savedSeconds.length} upgrades`;
}

function TimeResult({ context: { state, now }, boostKey, count }: PotionResultProps): ReactElement {
  const savedSeconds = listSavedSeconds(state, boostKey, count, now);
  if (savedSeconds.length === 0) {
    return (
      <>
        <AppText variant="number">
          Up to {formatDuration(calculateMaxSavedSeconds(boostKey, count))} an upgrade
        </AppText>
        <AppText variant="secondary">Nothing to speed up now</AppText>
      </>
    );
  }
  return (
    <>
      <AppText variant="title" color={colors.success}>
        {formatDuration(sumBy(savedSeconds, (seconds) => seconds))} saved
      </AppText>
      <AppText variant="secondary">{describeSavings(savedSeconds)}</AppText>
    </>
  );
}

function ResourceResult({ context, count }: PotionResultProps): ReactElement {
  const resources = listExtraResources(context.state, count);
  return (
    <>
      {resources.map((resource) => (
        <CostLabel key={resource.currency} {...resource} isExact />
      ))}
      <AppText variant="secondary">
        {resources.length > 0 ? 'Extra from collectors' : 'No collector is producing'}
      </AppText>
    </>
  );
}

export function PotionResult(props: PotionResultProps): ReactElement {
  return props.boostKey === 'resourcePotion' ? (
    <ResourceResult {...props} />
  ) : (
    <TimeResult {...props} />
  );
}
