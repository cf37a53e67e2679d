import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { z } from 'zod';
import { ListCard } from '../../src/components/Common/ListCard';
import { ListRow } from '../../src/components/Common/ListRow';
import { SectionHeader } from '../../src/components/Common/SectionHeader';
import { SegmentedControl } from '../../src/components/Common/SegmentedControl';
import { SwitchRow } from '../../src/components/Common/SwitchRow';
import { devServices, fakeBilling } from '../devServices';
import type { DevSectionProps } from './DevMenu';

const RESULT_LABELS = { purchased: 'Succeed', failed: 'Fail', cancelled: 'Cancel' };

const inboxSchema = z.array(z.object({ to: z.string(), code: z.string() }));

async function describeLatestMail(): Promise<string> {
  const response = await fetch(`${devServices.api.baseUrl}/dev/inbox`);
  const [mail] = inboxSchema.parse(await response.json());
  return mail ? `${mail.code} for ${mail.to}` : 'None yet. Sign in with any address.';
}

export function AccountSection({ restartApp }: DevSectionProps): ReactElement {
  const { purchaseResult, isStoreOpen } = fakeBilling;
  const selectedResult = useSyncExternalStore(purchaseResult.subscribe, purchaseResult.getValue);
  const hasOffers = useSyncExternalStore(isStoreOpen.subscribe, isStoreOpen.getValue);
  const [latestMail, setLatestMail] = useState('Loading…');

  useEffect(() => {
    describeLatestMail().then(setLatestMail, () => setLatestMail('The server is not running.'));
  }, []);

  return (
    <>
      <SectionHeader title="Account" />
      <ListCard>
        <ListRow icon="email-outline" title="Latest sign-in code" subtitle={latestMail} />
        <ListRow
          icon="timer-sand"
          title="Start a store trial"
          onPress={() => restartApp(() => fakeBilling.startTrial())}
        />
        <ListRow
          icon="crown-outline"
          title="End the store subscription"
          onPress={() => restartApp(() => fakeBilling.clearEntitlement())}
        />
        <SwitchRow
          icon="store-outline"
          title="Store offers"
          subtitle="A production build has none"
          value={hasOffers}
          onChange={isStoreOpen.setValue}
        />
      </ListCard>
      <SectionHeader title="Purchases" />
      <SegmentedControl
        values={['purchased', 'failed', 'cancelled'] as const}
        selected={selectedResult}
        getLabel={(result) => RESULT_LABELS[result]}
        onSelect={purchaseResult.setValue}
      />
    </>
  );
}
