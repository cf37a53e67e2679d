import type { ReactElement } from 'react';
import type { War } from '../../domain/clans/war';
import { useTickingValue } from '../../hooks/useTickingValue';
import { SolidPill } from './SolidPill';
import { describeWarStatus, getWarStatus, WAR_STATUS_STYLES } from './warLabels';

export function WarStatusPill({ war }: { war: War }): ReactElement {
  const { icon, color } = WAR_STATUS_STYLES[useTickingValue((now) => getWarStatus(war, now))];
  return <SolidPill icon={icon} color={color} label={(now) => describeWarStatus(war, now)} />;
}
