import anvil from '@iconify-icons/game-icons/anvil';
import powerLightning from '@iconify-icons/game-icons/power-lightning';
import stoneCrafting from '@iconify-icons/game-icons/stone-crafting';
import type { ReactElement } from 'react';
import { AREA_LABELS, GROUP_LABELS } from '../../domain/catalog/labels';
import type { Base, GameItem } from '../../domain/catalog/types';
import type { PlanningContext } from '../../domain/planner/planningContext';
import { calculateBaseProgress } from '../../domain/progress/baseProgress';
import {
  listUncountedProgress,
  type UncountedGroup,
} from '../../domain/progress/uncountedProgress';
import { areaGradients, groupGradients } from '../../theme/colors';
import { AREA_GLYPHS } from '../../theme/glyphs/itemGlyphs';
import { SectionHeader } from '../Common/SectionHeader';
import { ProgressGroupCard, type GroupStyle } from './ProgressGroupCard';

const UNCOUNTED_STYLES: Record<UncountedGroup, GroupStyle> = {
  equipment: { label: GROUP_LABELS.equipment, glyph: anvil, gradient: groupGradients.equipment },
  supercharges: { label: 'Supercharges', glyph: powerLightning, gradient: groupGradients.spell },
  crafted: { label: GROUP_LABELS.crafted, glyph: stoneCrafting, gradient: groupGradients.crafted },
};

interface SectionProps {
  context: PlanningContext;
  onOpenItem: (item: GameItem) => void;
}

export function CountedAreas({
  context,
  base,
  onOpenItem,
}: SectionProps & { base: Base }): ReactElement {
  const groups = calculateBaseProgress(context.state, base).areas.map(({ area, ...progress }) => ({
    ...progress,
    label: AREA_LABELS[area],
    glyph: AREA_GLYPHS[area],
    gradient: areaGradients[area],
  }));
  return <ProgressGroupCard groups={groups} onOpenItem={onOpenItem} />;
}

export function UncountedAreas({ context, onOpenItem }: SectionProps): ReactElement | null {
  const groups = listUncountedProgress(context.state, context.now).map(
    ({ group, ...progress }) => ({ ...progress, ...UNCOUNTED_STYLES[group] }),
  );
  if (groups.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Extras" detail="Not part of the percent" />
      <ProgressGroupCard groups={groups} onOpenItem={onOpenItem} />
    </>
  );
}
