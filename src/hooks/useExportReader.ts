import { useNavigation } from '@react-navigation/native';
import { MAX_EXPORT_BYTES } from '../domain/import/extractJson';
import { createImportProblem, type ImportProblem } from '../domain/import/importProblem';
import { parseVillageExport } from '../domain/import/parseVillageExport';
import type { Village } from '../domain/village/village';
import { useServices } from '../services/ServicesContext';
import { useAsyncAction } from './useAsyncAction';

interface ExportReader {
  previewText: (text: string) => void;
  previewClipboard: () => void;
  previewFile: () => void;
}

/** Opens the preview of an export, or reports its problem. With `village`, other tags are refused. */
export function useExportReader(
  onProblem: (problem: ImportProblem) => void,
  village?: Village,
): ExportReader {
  const navigation = useNavigation();
  const services = useServices();

  function previewText(text: string): void {
    const result = parseVillageExport(text);
    if (!result.ok) {
      onProblem(result.problem);
    } else if (village && village.playerTag !== result.villageExport.playerTag) {
      const detail = `The export is for ${result.villageExport.playerTag}, and ${village.name} is ${village.playerTag}.`;
      onProblem(createImportProblem('otherVillage', detail));
    } else {
      navigation.navigate('ImportPreview', { villageExport: result.villageExport });
    }
  }

  async function readClipboard(): Promise<void> {
    previewText(await services.readClipboard());
  }

  async function readFile(): Promise<void> {
    const file = await services.pickFile();
    if (file && file.sizeBytes > MAX_EXPORT_BYTES) {
      onProblem(createImportProblem('tooLarge'));
    } else if (file) {
      previewText(await file.readText());
    }
  }

  const [runRead] = useAsyncAction((readSource: () => Promise<void>) =>
    readSource().catch(() => onProblem(createImportProblem('unreadable'))),
  );
  return {
    previewText,
    previewClipboard: () => runRead(readClipboard),
    previewFile: () => runRead(readFile),
  };
}

/** Returns the Paste action. A problem opens the Import screen, which offers the other ways in. */
export function usePasteExport(): () => void {
  const navigation = useNavigation();
  return useExportReader((problem) => navigation.navigate('Import', { problem })).previewClipboard;
}
