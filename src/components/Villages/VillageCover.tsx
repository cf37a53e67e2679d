import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import emptyPlot from '../../../assets/empty-plot.png';
import type { Village } from '../../domain/village/village';
import { colors } from '../../theme/colors';
import { getHallStyle } from '../../theme/hallStyles';
import { layout, radii, spacing } from '../../theme/layout';
import { AppText } from '../Common/AppText';
import { Glow } from '../Common/Glow';
import { HallShield } from '../Common/HallShield';

interface VillageCoverProps {
  village: Village;
  townHall: number;
  /** The status pill. */
  children: ReactNode;
}

export function VillageCover({ village, townHall, children }: VillageCoverProps): ReactElement {
  const { color, cover } =
    townHall > 0 ? getHallStyle(townHall) : { color: colors.accent, cover: emptyPlot };
  return (
    <LinearGradient
      colors={[colors.raisedSurface, colors.surface]}
      start={{ x: 0, y: 1 }}
      end={{ x: 1, y: 0 }}
      style={styles.cover}
    >
      <View style={styles.glow}>
        <Glow color={color} opacity={0.5} />
      </View>
      <Image aria-hidden source={cover} resizeMode="contain" style={styles.image} />
      <View style={[layout.row, styles.identity]}>
        <HallShield townHall={townHall} />
        <View style={layout.fill}>
          <AppText variant="title" style={[styles.name, styles.overArtwork]}>
            {village.name}
          </AppText>
          <AppText variant="secondary" style={styles.overArtwork}>
            {village.playerTag}
          </AppText>
        </View>
      </View>
      <View style={styles.status}>{children}</View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cover: {
    minHeight: 120,
    justifyContent: 'space-between',
    gap: 8,
    padding: spacing.cardPadding,
    overflow: 'hidden',
  },
  glow: { position: 'absolute', top: -50, right: -70, width: 300, height: 260 },
  image: { position: 'absolute', right: '-4%', bottom: -18, width: '57%', height: 136 },
  identity: { width: '70%' },
  name: { fontSize: 20, lineHeight: 24 },
  status: { alignSelf: 'flex-start', borderRadius: radii.pill, backgroundColor: colors.surface },
  overArtwork: { textShadowColor: colors.surface, textShadowRadius: 4 },
});
