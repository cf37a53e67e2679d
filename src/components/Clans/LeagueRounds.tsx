import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { League } from '../../domain/clans/league';
import type { War } from '../../domain/clans/war';
import { useTickingValue } from '../../hooks/useTickingValue';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { createRange } from '../../utils/collections';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { ListCard } from '../Common/ListCard';
import { Shield } from '../Common/Shield';
import { TickingText } from '../Common/TickingText';
import { Touchable } from '../Common/Touchable';
import { ClanCrest } from './ClanCrest';
import { describeWarStatus, getWarStatus, WAR_STATUS_STYLES } from './warLabels';
import { WarScore } from './WarScore';

const CREST_SIZE = 32;

function RoundNumber({ round }: { round: number }): ReactElement {
  return (
    <AppText variant="secondary" aria-label={`Round ${round}`} style={styles.number}>
      {round}
    </AppText>
  );
}

function WarRoundRow({ round, war }: { round: number; war: War }): ReactElement {
  const navigation = useNavigation();
  const { color } = WAR_STATUS_STYLES[useTickingValue((now) => getWarStatus(war, now))];
  const { tag, name } = war.clan;
  return (
    <Touchable
      onPress={() => navigation.navigate('LeagueWar', { tag, name, round })}
      style={styles.row}
    >
      <RoundNumber round={round} />
      <ClanCrest tag={war.opponent.tag} size={CREST_SIZE} />
      <View style={layout.fill}>
        <View style={layout.row}>
          <AppText variant="label" style={layout.fill}>
            {war.opponent.name}
          </AppText>
          {war.state !== 'preparation' && <WarScore war={war} variant="number" />}
        </View>
        <TickingText
          variant="captionStrong"
          color={color}
          getText={(now) => describeWarStatus(war, now)}
        />
      </View>
      <Icon name="chevron-right" size={18} color={colors.mutedText} />
    </Touchable>
  );
}

function EmptyRoundRow({ round, isBye }: { round: number; isBye: boolean }): ReactElement {
  return (
    <View style={styles.row}>
      <RoundNumber round={round} />
      <Shield color={colors.raisedSurface} size={CREST_SIZE}>
        <Icon name={isBye ? 'minus' : 'help'} size={14} color={colors.mutedText} />
      </Shield>
      <AppText color={colors.mutedText} style={layout.fill}>
        {isBye ? 'No war this round' : 'Opponent not known yet'}
      </AppText>
    </View>
  );
}

export function LeagueRounds({ league }: { league: League }): ReactElement {
  return (
    <ListCard>
      {createRange(league.roundCount).map((index) => {
        const round = index + 1;
        const war = league.wars.find(({ leagueRound }) => leagueRound === round);
        return war ? (
          <WarRoundRow key={round} round={round} war={war} />
        ) : (
          <EmptyRoundRow key={round} round={round} isBye={round <= league.scheduledRoundCount} />
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 54, paddingVertical: 8 },
  number: { minWidth: 12 },
});
