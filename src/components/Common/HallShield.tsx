import type { ReactElement } from 'react';
import { colors } from '../../theme/colors';
import { getHallStyle } from '../../theme/hallStyles';
import { AppText } from './AppText';
import { Shield } from './Shield';

interface HallShieldProps {
  /** 0 when the level is unknown. */
  townHall: number;
  size?: number;
}

export function HallShield({ townHall, size = 42 }: HallShieldProps): ReactElement {
  const isKnown = townHall > 0;
  return (
    <Shield color={isKnown ? getHallStyle(townHall).color : colors.border} size={size}>
      <AppText
        variant="number"
        aria-label={`Town Hall ${isKnown ? townHall : 'unknown'}`}
        allowFontScaling={false}
        style={{ fontSize: size * 0.48, lineHeight: size * 0.6 }}
      >
        {isKnown ? townHall : '?'}
      </AppText>
    </Shield>
  );
}
