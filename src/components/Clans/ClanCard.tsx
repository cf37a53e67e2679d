import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAME_FAILURE_TEXTS } from '../../api/gameFailure';
import { getClanCache, type Clan } from '../../domain/clans/clan';
import type { War } from '../../domain/clans/war';
import { getAttackLimit } from '../../domain/clans/warProgress';
import { selectClanRequest } from '../../store/clans/clanSelectors';
import { useAppSelector } from '../../store/hooks';
import { getClanCrest, getClanGradient } from '../../theme/clanCrests';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatCount } from '../../utils/formatNumber';
import { AppText } from '../Common/AppText';
import { Banner } from '../Common/Banner';
import { Card } from '../Common/Card';
import { Glyph } from '../Common/Glyph';
import { Pill } from '../Common/Pill';
import { ProgressBar } from '../Common/ProgressBar';
import { Touchable } from '../Common/Touchable';
import { ClanCrest } from './ClanCrest';
import { OwnAttacksPills } from './OwnAttacksPills';
import { WarScore } from './WarScore';
import { WarStatusPill } from './WarStatusPill';

const STATUS_PILLS = {
  notInWar: { icon: 'sleep', label: 'No war right now' },
  privateWarLog: { icon: 'lock-outline', label: 'Private war log' },
} as const;

function WarSummary({ war }: { war: War }): ReactElement {
  const hasStarted = war.state !== 'preparation';
  const attackLimit = getAttackLimit(war);
  const detail = hasStarted
    ? `${war.clan.attackCount} of ${attackLimit} attacks`
    : `${war.teamSize} vs ${war.teamSize}`;
  return (
    <>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="label">vs {war.opponent.name}</AppText>
          <AppText variant="caption">
            {war.leagueRound === null ? detail : `League round ${war.leagueRound} · ${detail}`}
          </AppText>
        </View>
        {hasStarted && <WarScore war={war} variant="title" />}
      </View>
      {war.state === 'battle' && <ProgressBar fraction={war.clan.attackCount / attackLimit} />}
      <View style={layout.wrapRow}>
        <WarStatusPill war={war} />
        <OwnAttacksPills war={war} />
      </View>
    </>
  );
}

function MissingWarPill({ tag }: { tag: string }): ReactElement {
  const request = useAppSelector((state) => selectClanRequest(state, tag, 'war'));
  if (request?.isPending) {
    return <Pill icon="timer-sand" color={colors.mutedText} label="Looking for a war…" />;
  }
  const label = request?.failure ? GAME_FAILURE_TEXTS[request.failure].title : 'War not loaded yet';
  return <Pill icon="cloud-off-outline" color={colors.mutedText} label={label} />;
}

export function ClanCard({ clan }: { clan: Clan }): ReactElement {
  const navigation = useNavigation();
  const { tag, name } = clan;
  const { details, war: report } = getClanCache(clan);
  const isMissing = useAppSelector(
    (state) => selectClanRequest(state, tag, 'war')?.failure === 'notFound',
  );
  const { glyph } = getClanCrest(tag);
  return (
    <Touchable onPress={() => navigation.navigate('Clan', { tag, name })}>
      <Card gradient={getClanGradient(tag)} style={layout.cardStack}>
        <View aria-hidden style={styles.watermark}>
          <Glyph glyph={glyph} size={104} />
        </View>
        <View style={styles.identity}>
          <ClanCrest tag={tag} size={50} />
          <View style={layout.fill}>
            <AppText variant="title">{name}</AppText>
            <AppText variant="secondary">
              {details
                ? `Level ${details.level} · ${formatCount(details.members.length, 'member')}`
                : tag}
            </AppText>
          </View>
        </View>
        {report?.status === 'inWar' ? (
          <WarSummary war={report.war} />
        ) : (
          <View style={layout.wrapRow}>
            {report ? (
              <Pill color={colors.mutedText} {...STATUS_PILLS[report.status]} />
            ) : (
              <MissingWarPill tag={tag} />
            )}
          </View>
        )}
        {isMissing && <Banner tone="warning">The game no longer lists this clan.</Banner>}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  watermark: { position: 'absolute', top: -14, right: -4, opacity: 0.06 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
