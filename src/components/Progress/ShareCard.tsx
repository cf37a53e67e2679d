import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, Ref } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import appIcon from '../../../assets/icon.png';
import { catalog, getMaxLevel } from '../../domain/catalog/catalog';
import { BASE_LABELS, HALL_LABELS } from '../../domain/catalog/labels';
import { BASES, type Base } from '../../domain/catalog/types';
import type { RecentGain } from '../../domain/history/progressSeries';
import { calculateBaseProgress } from '../../domain/progress/baseProgress';
import { getHallLevel, getLevel } from '../../domain/village/structures';
import type { VillageState } from '../../domain/village/villageState';
import { baseColors } from '../../theme/baseColors';
import { applyOpacity, colors } from '../../theme/colors';
import { getHallStyle } from '../../theme/hallStyles';
import { layout, radii, TINT_OPACITY } from '../../theme/layout';
import { formatCount, formatPercent } from '../../utils/formatNumber';
import { formatFullDate } from '../../utils/formatTime';
import { AppText, type AppTextProps } from '../Common/AppText';
import { Glow } from '../Common/Glow';
import { HallShield } from '../Common/HallShield';
import { Icon } from '../Common/Icon';
import { ItemTile } from '../Common/ItemTile';
import { formatGain } from './GainPill';

const MAX_LARGE_NAME_LENGTH = 11;

const HEROES = catalog.items.filter((item) => item.kind === 'hero' && item.base === 'home');

interface ShareCardProps {
  ref: Ref<View>;
  name: string;
  /** Null leaves the tag off the card. */
  playerTag: string | null;
  state: VillageState;
  gain: RecentGain;
  now: number;
}

/** The image must not depend on the sender's text size. */
function CardText(props: AppTextProps): ReactElement {
  return <AppText allowFontScaling={false} {...props} />;
}

/** Its bar is static, because a capture could catch an animated one halfway. */
function BaseFigure({ state, base }: { state: VillageState; base: Base }): ReactElement {
  const { percent } = calculateBaseProgress(state, base);
  return (
    <View style={styles.figure}>
      <CardText variant="secondaryStrong">{BASE_LABELS[base]}</CardText>
      <CardText variant="tabTitle" color={baseColors[base]}>
        {percent === 100 ? 'Maxed' : formatPercent(percent, 1)}
      </CardText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: baseColors[base] }]} />
      </View>
      <CardText variant="caption">
        {HALL_LABELS[base]} {getHallLevel(state, base)}
      </CardText>
    </View>
  );
}

export function ShareCard({
  ref,
  name,
  playerTag,
  state,
  gain,
  now,
}: ShareCardProps): ReactElement {
  const townHall = getHallLevel(state, 'home');
  const { color, cover } = getHallStyle(townHall);
  const heroes = HEROES.map((item) => ({ item, level: getLevel(state, item.gameId) })).filter(
    ({ level }) => level > 0,
  );
  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <LinearGradient
        colors={[colors.highlight, colors.background]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.identity}>
        <HallShield townHall={townHall} size={48} />
        <View style={layout.fill}>
          <CardText variant={name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'tabTitle'}>
            {name}
          </CardText>
          {playerTag && (
            <CardText variant="secondary" color={colors.text}>
              {playerTag}
            </CardText>
          )}
        </View>
      </View>
      <View aria-hidden style={styles.cover}>
        <Glow color={color} opacity={0.7} />
        <Image source={cover} resizeMode="contain" fadeDuration={0} style={styles.coverImage} />
      </View>
      <View style={layout.cardRow}>
        {BASES.filter((base) => getHallLevel(state, base) > 0).map((base) => (
          <BaseFigure key={base} state={state} base={base} />
        ))}
      </View>
      {heroes.length > 0 && (
        <View
          accessible
          aria-label={heroes.map(({ item, level }) => `${item.name} ${level}`).join(', ')}
          style={styles.heroes}
        >
          {heroes.map(({ item, level }) => (
            <View key={item.gameId} style={styles.hero}>
              <ItemTile gameId={item.gameId} size={38} />
              <CardText
                variant="number"
                color={level >= getMaxLevel(item, townHall) ? colors.warning : colors.text}
              >
                {level}
              </CardText>
            </View>
          ))}
        </View>
      )}
      {gain.upgradeCount > 0 && (
        <View style={[layout.row, layout.centered, styles.gain]}>
          <Icon name="trending-up" size={16} color={colors.success} />
          <CardText variant="captionStrong" color={colors.success} style={layout.shrink}>
            {gain.percent > 0 && `${formatGain(gain.percent)} · `}
            {formatCount(gain.upgradeCount, 'upgrade')} in {formatCount(gain.dayCount, 'day')}
          </CardText>
        </View>
      )}
      <View style={layout.row}>
        <Image aria-hidden source={appIcon} fadeDuration={0} style={styles.appIcon} />
        <CardText variant="number" style={layout.fill}>
          Buildkeep
        </CardText>
        <CardText variant="caption">{formatFullDate(now)}</CardText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16, backgroundColor: colors.background },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  cover: { alignItems: 'center', marginHorizontal: -16, marginTop: -14, marginBottom: -6 },
  coverImage: { width: 260, height: 172 },
  figure: {
    flex: 1,
    padding: 12,
    borderRadius: radii.button,
    backgroundColor: colors.raisedSurface,
  },
  track: { marginTop: 2, marginBottom: 6, borderRadius: 3, backgroundColor: colors.background },
  bar: { height: 6, borderRadius: 3 },
  heroes: { flexDirection: 'row', justifyContent: 'center' },
  hero: { flex: 1, maxWidth: 64, alignItems: 'center', gap: 3 },
  gain: {
    padding: 7,
    borderRadius: radii.control,
    backgroundColor: applyOpacity(colors.success, TINT_OPACITY),
  },
  appIcon: { width: 24, height: 24, borderRadius: 6 },
});
