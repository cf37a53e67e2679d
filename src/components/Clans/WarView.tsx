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
import { formatCount } from '../../utils/formatNumber';
import { Banner } from '../Common/Banner';
import { ChipGroup } from '../Common/ChipGroup';
import { SectionHeader } from '../Common/SectionHeader';
import { CardList } from '../Common/CardList';
import type { RefreshControlElement } from '../Common/renderRefreshControl';
import { WarCard } from './WarCard';
import { WarMemberRow } from './WarMemberRow';
import { WarMemberSheet } from './WarMemberSheet';

const FILTERS = ['all', 'pending', 'openBases', 'opponent'] as const;
type Filter = (typeof FILTERS)[number];
const LINEUP_FILTERS: Filter[] = ['all', 'opponent'];

const EMPTY_MESSAGES: Record<Filter, string> = {
  all: 'The game lists no members.',
  pending: 'Every attack has been used.',
  openBases: 'Every enemy base is three-starred.',
  opponent: 'The game lists no members.',
};

function listColumns(war: War, member: WarMember, filter: Filter): (WarAttack | undefined)[] {
  if (war.state === 'preparation') {
    return [];
  }
  return filter === 'openBases'
    ? [findBestAttack(war.clan, member.tag)?.attack]
    : createRange(war.attacksPerMember).map((index) => member.attacks[index]);
}

function getHeading(
  war: War,
  filter: Filter,
  hasEnded: boolean,
): { title: string; detail: string } {
  if (war.state === 'preparation') {
    return { title: 'Lineup', detail: `${formatCount(war.attacksPerMember, 'attack')} each` };
  }
  if (filter === 'openBases') {
    return { title: 'Open bases', detail: 'best attack on each' };
  }
  const side = filter === 'opponent' ? war.opponent : war.clan;
  return {
    title: filter === 'opponent' ? 'Enemy attacks' : 'Attacks',
    detail: `${getAttackLimit(war) - side.attackCount} ${hasEnded ? 'unused' : 'left'}`,
  };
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
    all: 'Team',
    pending: `${hasEnded ? 'Missed' : 'To attack'} ${membersByFilter.pending.length}`,
    openBases: `Open bases ${membersByFilter.openBases.length}`,
    opponent: 'Enemy',
  };

  const header = (
    <>
      <WarCard war={war} />
      <SectionHeader {...getHeading(war, filter, hasEnded)} />
      <ChipGroup
        isScrollable
        values={war.state === 'preparation' ? LINEUP_FILTERS : FILTERS}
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
        getRowKey={({ tag }) => tag}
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
