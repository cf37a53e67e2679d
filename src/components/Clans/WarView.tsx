import { useState, type ReactElement } from 'react';
import type { War, WarAttack, WarMember } from '../../domain/clans/war';
import {
  findBestAttack,
  getAttackLimit,
  getWarState,
  listOpenBases,
  listPendingAttackers,
} from '../../domain/clans/warProgress';
import { useTickingValue } from '../../hooks/useTickingValue';
import { createRange } from '../../utils/collections';
import { Banner } from '../Common/Banner';
import { ChipGroup } from '../Common/ChipGroup';
import { SectionHeader } from '../Common/SectionHeader';
import { CardList, type RefreshControlElement } from './CardList';
import { WarCard } from './WarCard';
import { WarMemberRow } from './WarMemberRow';
import { WarMemberSheet } from './WarMemberSheet';

const FILTERS = ['all', 'pending', 'openBases', 'opponent'] as const;
type Filter = (typeof FILTERS)[number];

const EMPTY_MESSAGES: Record<Filter, string> = {
  all: 'The game lists no members.',
  pending: 'Every attack has been used.',
  openBases: 'Every enemy base is three-starred.',
  opponent: 'The game lists no members.',
};

function listColumns(war: War, member: WarMember, filter: Filter): (WarAttack | undefined)[] {
  return filter === 'openBases'
    ? [findBestAttack(war.clan, member.tag)?.attack]
    : createRange(war.attacksPerMember).map((index) => member.attacks[index]);
}

interface WarViewProps {
  war: War;
  refreshControl: RefreshControlElement;
}

export function WarView({ war, refreshControl }: WarViewProps): ReactElement {
  const [filter, setFilter] = useState<Filter>('all');
  const [openMemberTag, setOpenMemberTag] = useState<string | null>(null);
  const hasEnded = useTickingValue((now) => getWarState(war, now) === 'ended');

  const membersByFilter: Record<Filter, WarMember[]> = {
    all: war.clan.members,
    pending: listPendingAttackers(war),
    openBases: listOpenBases(war),
    opponent: war.opponent.members,
  };
  const labelByFilter: Record<Filter, string> = {
    all: 'All',
    pending: `${hasEnded ? 'Missed' : 'To attack'} ${membersByFilter.pending.length}`,
    openBases: `Open bases ${membersByFilter.openBases.length}`,
    opponent: 'Enemy',
  };
  const side = filter === 'opponent' ? war.opponent : war.clan;
  const unusedCount = getAttackLimit(war) - side.attackCount;

  const header = (
    <>
      <WarCard war={war} />
      {filter === 'openBases' ? (
        <SectionHeader title="Open bases" detail="with the best attack on each" />
      ) : (
        <SectionHeader
          title={filter === 'opponent' ? 'Enemy attacks' : 'Attacks'}
          detail={`${unusedCount} ${hasEnded ? 'unused' : 'left'}`}
        />
      )}
      <ChipGroup
        isScrollable
        values={FILTERS}
        selected={filter}
        getLabel={(value) => labelByFilter[value]}
        onSelect={setFilter}
      />
    </>
  );
  return (
    <>
      <CardList
        header={header}
        rows={membersByFilter[filter]}
        getKey={({ tag }) => tag}
        renderRow={(member) => (
          <WarMemberRow
            member={member}
            attacks={listColumns(war, member, filter)}
            onPress={() => setOpenMemberTag(member.tag)}
          />
        )}
        emptyState={<Banner tone="success">{EMPTY_MESSAGES[filter]}</Banner>}
        refreshControl={refreshControl}
      />
      {openMemberTag !== null && (
        <WarMemberSheet
          war={war}
          memberTag={openMemberTag}
          onClose={() => setOpenMemberTag(null)}
        />
      )}
    </>
  );
}
