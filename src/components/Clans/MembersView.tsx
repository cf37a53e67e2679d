import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClanDetails, ClanMember } from '../../domain/clans/clanDetails';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatExactNumber } from '../../utils/formatNumber';
import { AppText } from '../Common/AppText';
import { Banner } from '../Common/Banner';
import { ChipGroup } from '../Common/ChipGroup';
import { HallShield } from '../Common/HallShield';
import { Icon } from '../Common/Icon';
import { SectionHeader } from '../Common/SectionHeader';
import { CardList } from '../Common/CardList';
import type { RefreshControlElement } from '../Common/renderRefreshControl';
import { ClanSummary } from './ClanSummary';
import { MemberName } from './MemberName';

const SORT_KEYS = ['trophyCount', 'townHall', 'donatedCount'] as const;
const SORT_LABELS = { trophyCount: 'Trophies', townHall: 'Town Hall', donatedCount: 'Donations' };
const ROLE_LABELS = { member: 'Member', elder: 'Elder', coLeader: 'Co-leader', leader: 'Leader' };

function MemberRow({ member }: { member: ClanMember }): ReactElement {
  const trophies = formatExactNumber(member.trophyCount);
  const donated = formatExactNumber(member.donatedCount);
  const received = formatExactNumber(member.receivedCount);
  return (
    <View style={styles.row}>
      <HallShield townHall={member.townHall} size={34} />
      <View style={layout.fill}>
        <MemberName member={member} />
        <AppText variant="secondary">{ROLE_LABELS[member.role]}</AppText>
      </View>
      <View
        accessible
        aria-label={`${trophies} trophies, ${donated} donated, ${received} received`}
        style={styles.figures}
      >
        <View style={styles.figure}>
          <Icon name="trophy" size={14} color={colors.warning} />
          <AppText variant="strong">{trophies}</AppText>
        </View>
        <View style={styles.figure}>
          <Icon name="arrow-up" size={12} color={colors.success} />
          <AppText variant="caption">{donated}</AppText>
          <Icon name="arrow-down" size={12} color={colors.mutedText} />
          <AppText variant="caption">{received}</AppText>
        </View>
      </View>
    </View>
  );
}

interface MembersViewProps {
  details: ClanDetails;
  refreshControl: RefreshControlElement;
}

export function MembersView({ details, refreshControl }: MembersViewProps): ReactElement {
  const [sortKey, setSortKey] = useState<(typeof SORT_KEYS)[number]>('trophyCount');
  const header = (
    <>
      <ClanSummary details={details} />
      <SectionHeader title="Members" detail={details.members.length} />
      <ChipGroup
        isScrollable
        values={SORT_KEYS}
        selected={sortKey}
        getLabel={(key) => SORT_LABELS[key]}
        onSelect={setSortKey}
      />
    </>
  );
  return (
    <CardList
      header={header}
      rows={[...details.members].sort((first, second) => second[sortKey] - first[sortKey])}
      getRowKey={({ tag }) => tag}
      renderRow={(member) => <MemberRow member={member} />}
      emptyState={<Banner tone="info">Everyone has left this clan.</Banner>}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 10 },
  figures: { alignItems: 'flex-end', gap: 2 },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
