import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { League, LeagueStanding } from '../../domain/clans/league';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatCount } from '../../utils/formatNumber';
import { AppText } from '../Common/AppText';
import { Card, HIGHLIGHT_GRADIENT } from '../Common/Card';
import { Pill } from '../Common/Pill';
import { ProgressRing } from '../Common/ProgressRing';
import { SectionHeader } from '../Common/SectionHeader';
import type { RefreshControlElement } from '../Common/renderRefreshControl';
import { LeagueRounds } from './LeagueRounds';
import { describeResults, LeagueStandings } from './LeagueStandings';
import { formatRank } from './warLabels';

function LeagueSummary({
  league,
  standing,
}: {
  league: League;
  standing: LeagueStanding;
}): ReactElement {
  const startedWars = league.wars.filter(({ state }) => state !== 'preparation');
  const round = league.hasEnded ? league.roundCount : (startedWars.at(-1)?.leagueRound ?? 0);
  const rankText = `${formatRank(standing.rank)} of ${league.standings.length}`;
  const title = league.hasEnded ? `Finished ${rankText}` : rankText;
  return (
    <Card gradient={HIGHLIGHT_GRADIENT} style={styles.summary}>
      <View accessible aria-label={`Round ${round} of ${league.roundCount}`}>
        <ProgressRing size={78} fraction={round / Math.max(1, league.roundCount)}>
          <AppText variant="number" maxFontSizeMultiplier={1.1}>
            {round}/{league.roundCount}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.1}>
            rounds
          </AppText>
        </ProgressRing>
      </View>
      <View style={styles.summaryText}>
        <AppText variant="tabTitle">{round === 0 ? 'Starting soon' : title}</AppText>
        <View style={layout.wrapRow}>
          <Pill icon="star" color={colors.warning} label={formatCount(standing.stars, 'star')} />
          <Pill label={describeResults(standing)} />
        </View>
      </View>
    </Card>
  );
}

interface LeagueViewProps {
  league: League;
  clanTag: string;
  refreshControl: RefreshControlElement;
}

export function LeagueView({ league, clanTag, refreshControl }: LeagueViewProps): ReactElement {
  const standing = league.standings.find(({ tag }) => tag === clanTag);
  return (
    <ScrollView contentContainerStyle={layout.screenContent} refreshControl={refreshControl}>
      {standing && <LeagueSummary league={league} standing={standing} />}
      <SectionHeader title="Rounds" />
      <LeagueRounds league={league} />
      <SectionHeader title="Standings" />
      <LeagueStandings standings={league.standings} clanTag={clanTag} />
      <AppText variant="caption" align="center">
        Worked out from the group’s wars: stars earned, plus 10 for each win. Total destruction
        breaks ties.
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  summaryText: { flex: 1, gap: 6 },
});
