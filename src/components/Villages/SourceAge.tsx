import type { ReactElement } from 'react';
import { formatAge } from '../../utils/formatTime';
import { TickingText } from '../Common/TickingText';

interface SourceAgeProps {
  source: 'Import' | 'Profile';
  updatedAt: number | null;
}

export function SourceAge({ source, updatedAt }: SourceAgeProps): ReactElement {
  return (
    <TickingText
      variant="caption"
      getText={(now) =>
        updatedAt === null
          ? `No ${source.toLowerCase()} yet`
          : `${source} ${formatAge(updatedAt, now)}`
      }
    />
  );
}
