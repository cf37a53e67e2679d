import type { ReactElement } from 'react';
import { getEffectivePlan } from '../../domain/plan/userPlan';
import { selectEntitlement } from '../../store/account/planSelectors';
import { selectActiveVillageCount } from '../../store/account/villageAccess';
import { selectNow } from '../../store/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { AppDialog } from '../Common/AppDialog';
import { Banner } from '../Common/Banner';

interface SignOutDialogProps {
  onConfirm: () => void;
  onDismiss: () => void;
}

export function SignOutDialog(props: SignOutDialogProps): ReactElement {
  const activeCount = useAppSelector(selectActiveVillageCount);
  const nextLimit = useAppSelector(
    (state) => getEffectivePlan(null, selectEntitlement(state), selectNow(state)).villageLimit,
  );
  return (
    <AppDialog
      {...props}
      title="Sign out?"
      message="Your villages stay on this phone, and your backups stay in your account."
      confirmLabel="Sign out"
    >
      {activeCount > nextLimit && (
        <Banner tone="warning" icon="lock-outline">
          Only {nextLimit} of your {activeCount} villages stay active. You choose which.
        </Banner>
      )}
    </AppDialog>
  );
}
