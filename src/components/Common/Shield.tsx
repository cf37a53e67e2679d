import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';

const OUTLINE_PATH = 'M20 1.5 38 7v17c0 10-7.5 17-18 21C9.5 41 2 34 2 24V7Z';
const SHADE_PATH = 'M20 1.5 38 7v17c0 10-7.5 17-18 21Z';
const ASPECT_RATIO = 40 / 46;

interface ShieldProps {
  color: string;
  /** The height. */
  size: number;
  children: ReactNode;
}

export function Shield({ color, size, children }: ShieldProps): ReactElement {
  return (
    <View>
      <Svg width={size * ASPECT_RATIO} height={size} viewBox="0 0 40 46">
        <Path d={OUTLINE_PATH} fill={color} />
        <Path d={SHADE_PATH} fill={colors.black} fillOpacity={0.16} />
        <Path
          d={OUTLINE_PATH}
          fill="none"
          stroke={colors.white}
          strokeOpacity={0.6}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, layout.centered]}>{children}</View>
    </View>
  );
}
