import type { ReactElement } from 'react';
import type { VillageRecord } from '../../domain/village/villageRecord';
import { ClanRow } from '../Clans/ClanRow';
import { ListCard } from '../Common/ListCard';

/** A card with the clan of the village's last profile. Renders nothing without a clan. */
export function VillageClanRow({ record }: { record: VillageRecord }): ReactElement | null {
  const { clanTag, clanName } = record.village;
  if (clanTag === null) {
    return null;
  }
  return (
    <ListCard>
      <ClanRow clan={{ tag: clanTag, name: clanName ?? clanTag }} subtitle={`Clan ${clanTag}`} />
    </ListCard>
  );
}
