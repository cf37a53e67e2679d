import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { VillageExport } from '../../domain/import/convertExport';
import type { ImportPreview } from '../../domain/import/importPreview';
import { getHallLevel } from '../../domain/village/structures';
import type { Village } from '../../domain/village/village';
import { countWorkers } from '../../domain/workers/workers';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatPercent, formatSignedNumber } from '../../utils/formatNumber';
import { formatAge } from '../../utils/formatTime';
import { HallShield } from '../Common/HallShield';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { Pill } from '../Common/Pill';
import { StatCard } from '../Common/StatCard';
import { TickingText } from '../Common/TickingText';

interface ImportSummaryProps {
  village: Village | undefined;
  villageExport: VillageExport;
  preview: ImportPreview;
}

function Figures({ preview }: { preview: ImportPreview }): ReactElement {
  const { state, netLevelCount, addedTimers, percentBefore, percentAfter } = preview;
  if (preview.isFirstImport) {
    return (
      <View style={layout.cardRow}>
        <StatCard
          value={String(countWorkers(state, 'builder'))}
          label="builders"
          color={colors.success}
        />
        <StatCard value={String(addedTimers.length)} label="running" />
        <StatCard value={formatPercent(percentAfter)} label="complete" color={colors.accentText} />
      </View>
    );
  }
  return (
    <View style={layout.cardRow}>
      <StatCard
        value={formatSignedNumber(netLevelCount)}
        label={Math.abs(netLevelCount) === 1 ? 'level' : 'levels'}
        color={netLevelCount < 0 ? colors.danger : colors.success}
      />
      <StatCard
        value={String(addedTimers.length)}
        label={addedTimers.length === 1 ? 'new timer' : 'new timers'}
      />
      <StatCard
        value={`${formatSignedNumber(percentAfter - percentBefore, 1)}%`}
        label="progress"
        color={colors.accentText}
      />
    </View>
  );
}

export function ImportSummary({
  village,
  villageExport,
  preview,
}: ImportSummaryProps): ReactElement {
  return (
    <>
      <ListCard>
        <ListRow
          leading={<HallShield townHall={getHallLevel(preview.state, 'home')} />}
          title={village?.name ?? villageExport.playerTag}
          subtitle={
            <TickingText
              variant="secondary"
              getText={(now) => `Exported ${formatAge(villageExport.exportedAt, now)}`}
            />
          }
          trailing={
            village ? (
              <Pill icon="check" label="Tag matches" color={colors.success} />
            ) : (
              <Pill icon="plus" label="New" />
            )
          }
        />
      </ListCard>
      <Figures preview={preview} />
    </>
  );
}
