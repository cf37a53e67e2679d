import type { ReactElement } from 'react';
import { useTickingValue } from '../../hooks/useTickingValue';
import { AppText, type AppTextProps } from './AppText';

interface TickingTextProps extends Omit<AppTextProps, 'children'> {
  getText: (now: number) => string;
}

/** Text that follows the clock, such as a countdown, without re-rendering its parent. */
export function TickingText({ getText, ...props }: TickingTextProps): ReactElement {
  return <AppText {...props}>{useTickingValue(getText)}</AppText>;
}
