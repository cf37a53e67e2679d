import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { War, WarSide } from '../../domain/clans/war';
import { getAttackLimit } from '../../domain/clans/warProgress';
import { applyOpacity, colors, type Gradient } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatPercent } from '../../utils/formatNumber';
import { formatDayAndTime } from '../../utils/formatTime';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { ProgressBar } from '../Common/ProgressBar';
import { TickingText } from '../Common/TickingText';
import { ClanCrest } from './ClanCrest';
import { WarScore } from './WarScore';
import { WarStatusPill } from './WarStatusPill';

const WAR_GRADIENT: Gradient = [
  applyOpacity(colors.accent, 0.2),
  applyOpacity(colors.danger, 0.16),
];

function SideCrest({ side }: { side: WarSide }): ReactElement {
  return (
    <View style={styles.side}>
      <ClanCrest tag={side.tag} size={58} />
      <AppText variant="secondaryStrong" align="center" style={styles.sideName}>
        {side.name}
      </AppText>
    </View>
  );
}

interface ComparisonProps {
  war: War;
  label: string;
  getText: (side: WarSide) => string;
  getFraction: (side: WarSide) => number;
}

function Comparison({ war, label, getText, getFraction }: ComparisonProps): ReactElement {
  const { clan, opponent } = war;
  return (
    <View
      accessible
      aria-label={`${label}: ${getText(clan)} against ${getText(opponent)}`}
      style={styles.comparison}
    >
      <View style={layout.spreadRow}>
        <AppText variant="secondaryStrong" style={layout.fill}>
          {getText(clan)}
        </AppText>
        <AppText variant="secondary">{label}</AppText>
        <AppText variant="secondaryStrong" align="right" style={layout.fill}>
          {getText(opponent)}
        </AppText>
      </View>
      <View style={layout.row}>
        <View style={[layout.fill, styles.mirrored]}>
          <ProgressBar fraction={getFraction(clan)} />
        </View>
        <View style={layout.fill}>
          <ProgressBar fraction={getFraction(opponent)} color={colors.danger} />
        </View>
      </View>
    </View>
  );
}

function BattleFigures({ war }: { war: War }): ReactElement {
  const attackLimit = getAttackLimit(war);
  return (
    <>
      <Comparison
        war={war}
        label="Destruction"
        getText={({ destructionPct }) => formatPercent(destructionPct, 2)}
        getFraction={({ destructionPct }) => destructionPct / 100}
      />
      <Comparison
        war={war}
        label="Attacks used"
        getText={({ attackCount }) => `${attackCount} of ${attackLimit}`}
        getFraction={({ attackCount }) => attackCount / attackLimit}
      />
    </>
  );
}

export function WarCard({ war }: { war: War }): ReactElement {
  const hasScore = war.state !== 'preparation';
  const hasThreeDigits = Math.max(war.clan.stars, war.opponent.stars) >= 100;
  return (
    <Card gradient={WAR_GRADIENT} style={layout.cardStack}>
      <View style={layout.centered}>
        <WarStatusPill war={war} />
      </View>
      <View style={styles.sides}>
        <SideCrest side={war.clan} />
        <View style={layout.centered}>
          {hasScore ? (
            <WarScore war={war} variant={hasThreeDigits ? 'tabTitle' : 'hero'} />
          ) : (
            <AppText variant="hero">vs</AppText>
          )}
        </View>
        <SideCrest side={war.opponent} />
      </View>
      {hasScore ? (
        <BattleFigures war={war} />
      ) : (
        <TickingText
          variant="secondary"
          align="center"
          getText={(now) =>
            `Battle day: ${formatDayAndTime(war.startsAt, now)} to ${formatDayAndTime(war.endsAt, now)}`
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: 4 },
  side: { flex: 1, alignItems: 'center', gap: 4 },
  sideName: { alignSelf: 'stretch' },
  comparison: { gap: 5 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
