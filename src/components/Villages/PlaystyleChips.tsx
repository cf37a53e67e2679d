import type { ReactElement } from 'react';
import { PLAYSTYLE_LABELS } from '../../domain/planner/playstyles';
import { PLAYSTYLES, type Village } from '../../domain/village/village';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useAppDispatch } from '../../store/hooks';
import { changePlaystyle } from '../../store/villages/priorityThunks';
import { ChipGroup } from '../Common/ChipGroup';

export function PlaystyleChips({ village }: { village: Village }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ChipGroup
      isScrollable
      values={PLAYSTYLES}
      selected={village.playstyle}
      getLabel={(playstyle) => PLAYSTYLE_LABELS[playstyle]}
      onSelect={(playstyle) => void dispatch(changePlaystyle(village.id, playstyle))}
      isDisabled={useIsReadOnly(village.id)}
    />
  );
}
