import type { ReactElement } from 'react';
import { colors } from '../../theme/colors';
import { formatSignedNumber } from '../../utils/formatNumber';
import { Pill } from '../Common/Pill';

/** Formats percentage points as "+5.9%", with a second decimal below one point. */
export function formatGain(percent: number): string {
  return `${formatSignedNumber(percent, Math.abs(percent) < 1 ? 2 : 1)}%`;
}

export function GainPill({ percent }: { percent: number }): ReactElement {
  if (percent === 0) {
    return <Pill icon="trending-neutral" label="No change" color={colors.mutedText} />;
  }
  return percent > 0 ? (
    <Pill icon="trending-up" label={formatGain(percent)} color={colors.success} />
  ) : (
    <Pill icon="trending-down" label={formatGain(percent)} color={colors.warning} />
  );
}
