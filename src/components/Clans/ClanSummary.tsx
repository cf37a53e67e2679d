import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countMembersByHall, type ClanDetails } from '../../domain/clans/clanDetails';
import { getClanGradient } from '../../theme/clanCrests';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatCount, formatExactNumber } from '../../utils/formatNumber';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { HallShield } from '../Common/HallShield';
import { Pill } from '../Common/Pill';
import { StatCard } from '../Common/StatCard';
import { ClanCrest } from './ClanCrest';

const ADMISSION_LABELS = { open: 'Anyone can join', inviteOnly: 'Invite only', closed: 'Closed' };

function HallCounts({ members }: Pick<ClanDetails, 'members'>): ReactElement | null {
  const hallCounts = countMembersByHall(members);
  if (hallCounts.length === 0) {
    return null;
  }
  return (
    <Card style={styles.halls}>
      {hallCounts.map(({ townHall, memberCount }) => (
        <View
          key={townHall}
          accessible
          aria-label={`${formatCount(memberCount, 'member')} at Town Hall ${townHall}`}
          style={styles.hall}
        >
          <HallShield townHall={townHall} size={28} />
          <AppText variant="captionStrong" color={colors.mutedText}>
            ×{memberCount}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

export function ClanSummary({ details }: { details: ClanDetails }): ReactElement {
  const { tag, warLeague, admission, location, requiredTownHall, members } = details;
  return (
    <>
      <Card gradient={getClanGradient(tag)} style={layout.cardStack}>
        <View style={styles.identity}>
          <ClanCrest tag={tag} size={58} />
          <View style={layout.fill}>
            <AppText variant="title">Level {details.level}</AppText>
            <AppText variant="secondary" selectable>
              {location ? `${tag} · ${location}` : tag}
            </AppText>
          </View>
        </View>
        {details.description !== '' && (
          <AppText variant="secondary" color={colors.text}>
            {details.description}
          </AppText>
        )}
        <View style={layout.wrapRow}>
          {warLeague !== null && <Pill icon="medal" color={colors.warning} label={warLeague} />}
          {admission !== null && <Pill icon="door" label={ADMISSION_LABELS[admission]} />}
          {requiredTownHall !== null && requiredTownHall > 1 && (
            <Pill icon="castle" label={`Town Hall ${requiredTownHall}+`} />
          )}
        </View>
      </Card>
      <View style={layout.cardRow}>
        <StatCard
          value={String(members.length)}
          label={members.length === 1 ? 'member' : 'members'}
        />
        <StatCard
          value={formatExactNumber(details.warWinCount)}
          label={details.warWinCount === 1 ? 'war won' : 'wars won'}
          color={colors.success}
        />
        <StatCard value={String(details.warWinStreak)} label="win streak" color={colors.warning} />
      </View>
      <HallCounts members={members} />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  halls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: 2,
    paddingHorizontal: 6,
  },
  hall: { alignItems: 'center', gap: 2 },
});
