import type { ReactElement } from 'react';
import { SectionHeader } from '../../src/components/Common/SectionHeader';
import type { DevSectionProps } from './DevMenu';

export function AccountSection(_props: DevSectionProps): ReactElement {
  return <SectionHeader title="Account" />;
}
