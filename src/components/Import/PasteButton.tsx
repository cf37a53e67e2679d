import type { ReactElement } from 'react';
import { usePasteExport } from '../../hooks/useExportReader';
import { RoundButton } from '../Common/RoundButton';

export function PasteButton(): ReactElement {
  return <RoundButton icon="content-paste" label="Paste export" onPress={usePasteExport()} />;
}
