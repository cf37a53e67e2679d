import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LeagueStanding } from '../../domain/clans/league';
import { applyOpacity, colors } from '../../theme/colors';
import { layout, radii, TINT_OPACITY } from '../../theme/layout';
import { formatCount, formatExactNumber } from '../../utils/formatNumber';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { ListCard } from '../Common/ListCard';
import { ClanCrest } from './ClanCrest';
import { formatRank } from './warLabels';

export function describeResults({ winCount, lossCount, drawCount }: LeagueStanding): string {
  const results = `${winCount} won · ${lossCount} lost`;
  return drawCount > 0 ? `${results} · ${drawCount} drawn` : results;
}

function StandingRow({
  standing,
  isSelected,
}: {
  standing: LeagueStanding;
  isSelected: boolean;
}): ReactElement {
  const { rank, tag, name, stars } = standing;
  const destruction = `${formatExactNumber(standing.totalDestructionPct)}%`;
  return (
    <View
      accessible
      aria-label={`${formatRank(rank)}, ${name}, ${formatCount(stars, 'star')}, ${destruction} destruction, ${describeResults(standing)}`}
      style={[styles.row, isSelected && styles.selected]}
    >
      <AppText
        variant="number"
        color={rank === 1 ? colors.warning : colors.mutedText}
        style={styles.rank}
      >
        {rank}
      </AppText>
      <ClanCrest tag={tag} size={32} />
      <View style={layout.fill}>
        <AppText
          variant={isSelected ? 'strong' : 'label'}
          color={isSelected ? colors.accentText : colors.text}
        >
          {name}
        </AppText>
        <AppText variant="caption">{describeResults(standing)}</AppText>
      </View>
      <View style={styles.figures}>
        <View style={styles.stars}>
          <Icon name="star" size={16} color={colors.warning} />
          <AppText variant="number">{stars}</AppText>
        </View>
        <AppText variant="caption">{destruction}</AppText>
      </View>
    </View>
  );
}

interface LeagueStandingsProps {
  standings: LeagueStanding[];
  clanTag: string;
}

export function LeagueStandings({ standings, clanTag }: LeagueStandingsProps): ReactElement {
  return (
    <ListCard>
      {standings.map((standing) => (
        <StandingRow key={standing.tag} standing={standing} isSelected={standing.tag === clanTag} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: -8,
    marginVertical: 4,
    paddingHorizontal: 8,
    paddingVertical: 5,
  },
  selected: {
    borderRadius: radii.control,
    backgroundColor: applyOpacity(colors.accent, TINT_OPACITY),
  },
  rank: { minWidth: 12 },
  figures: { alignItems: 'flex-end' },
  stars: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
