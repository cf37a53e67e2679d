import { useState, type ReactElement } from 'react';
import emptyPlot from '../../../assets/empty-plot.png';
import { usePasteExport } from '../../hooks/useExportReader';
import { AppButton } from '../Common/AppButton';
import { EmptyState } from '../Common/EmptyState';
import { ExportSteps } from '../Import/ExportSteps';
import { AddVillageSheet } from './AddVillageSheet';

export function NoVillages(): ReactElement {
  const pasteExport = usePasteExport();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <EmptyState
      image={emptyPlot}
      title="Add your first village"
      message="Paste the game’s export to see your builders and timers right away."
    >
      <ExportSteps />
      <AppButton icon="content-paste" label="Paste export" onPress={pasteExport} />
      <AppButton variant="secondary" label="Add village by tag" onPress={() => setIsAdding(true)} />
      {isAdding && <AddVillageSheet onClose={() => setIsAdding(false)} />}
    </EmptyState>
  );
}
