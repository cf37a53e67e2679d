import type { ReactElement } from 'react';
import { describeTarget, getUpgradeTarget } from '../../domain/planner/upgradeLabels';
import type { UpgradeOption } from '../../domain/planner/upgradeOptions';
import type { WorkerReference } from '../../domain/workers/workers';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useAppDispatch } from '../../store/hooks';
import { logUpgradeStart } from '../../store/villages/loggingThunks';
import { AppButton } from '../Common/AppButton';

interface StartButtonProps {
  villageId: string;
  option: UpgradeOption;
  worker: WorkerReference;
  onStarted?: () => void;
}

function getLabel({ option, worker }: StartButtonProps): string {
  if (option.upgrade.seconds === 0) {
    return 'Mark done';
  }
  return worker.isGoblin ? 'Use Goblin' : 'Mark started';
}

export function StartButton(props: StartButtonProps): ReactElement {
  const { villageId, option, worker, onStarted } = props;
  const dispatch = useAppDispatch();
  const [startUpgrade] = useAsyncAction(async () => {
    if (await dispatch(logUpgradeStart(villageId, option, worker))) {
      onStarted?.();
    }
  });
  return (
    <AppButton
      isCompact
      variant={worker.isGoblin ? 'secondary' : 'success'}
      label={getLabel(props)}
      accessibilityLabel={`${getLabel(props)}: ${describeTarget(getUpgradeTarget(option.upgrade))}`}
      isDisabled={useIsReadOnly(villageId)}
      onPress={startUpgrade}
    />
  );
}
