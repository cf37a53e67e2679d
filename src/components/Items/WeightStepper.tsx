import { useState, type ReactElement } from 'react';
import type { GameItem } from '../../domain/catalog/types';
import { MAX_WEIGHT } from '../../domain/planner/priority';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useAppDispatch } from '../../store/hooks';
import { changeWeight } from '../../store/villages/priorityThunks';
import { Stepper } from '../Common/Stepper';

interface WeightStepperProps {
  villageId: string;
  item: GameItem;
  weight: number;
}

export function WeightStepper({ villageId, item, weight }: WeightStepperProps): ReactElement {
  const dispatch = useAppDispatch();
  // Shown until its write ends, so that quick taps add up.
  const [pendingWeight, setPendingWeight] = useState<number | null>(null);

  async function saveWeight(newWeight: number): Promise<void> {
    setPendingWeight(newWeight);
    await dispatch(changeWeight(villageId, item, newWeight));
    setPendingWeight((current) => (current === newWeight ? null : current));
  }

  return (
    <Stepper
      label={`${item.name} priority`}
      value={pendingWeight ?? weight}
      min={0}
      max={MAX_WEIGHT}
      onChange={(newWeight) => void saveWeight(newWeight)}
      isDisabled={useIsReadOnly(villageId)}
    />
  );
}
