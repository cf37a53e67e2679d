import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Currency } from '../../domain/catalog/types';
import { colors, currencyColors, groupGradients } from '../../theme/colors';
import { Icon } from './Icon';

const DROP_PATH = 'M12 2c4 5.5 7.5 9 7.5 13a7.5 7.5 0 0 1-15 0C4.5 11 8 7.5 12 2Z';
const DROP_SHINE_PATH = 'M8.5 15c0-1.5.6-2.8 1.5-4';

interface CurrencyIconProps {
  currency: Currency;
  size?: number;
}

export function CurrencyIcon({ currency, size = 15 }: CurrencyIconProps): ReactElement {
  const color = currencyColors[currency];
  if (currency === 'gold' || currency === 'builderGold') {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Circle cx={12} cy={12} r={10.5} fill={color} />
        <Circle
          cx={12}
          cy={12}
          r={6.5}
          fill="none"
          stroke={groupGradients.resource[1]}
          strokeWidth={1.5}
        />
      </Svg>
    );
  }
  if (currency === 'elixir' || currency === 'builderElixir' || currency === 'darkElixir') {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={DROP_PATH}
          fill={currency === 'darkElixir' ? groupGradients.dark[1] : color}
          stroke={color}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Path
          d={DROP_SHINE_PATH}
          fill="none"
          stroke={colors.white}
          strokeOpacity={0.6}
          strokeWidth={1.8}
          strokeLinecap="round"
        />
      </Svg>
    );
  }
  return (
    <Icon
      name={currency === 'gems' ? 'diamond-stone' : 'hexagon-slice-6'}
      size={size}
      color={color}
    />
  );
}
