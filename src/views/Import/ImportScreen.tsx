import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppButton } from '../../components/Common/AppButton';
import { Banner } from '../../components/Common/Banner';
import { ReadOnlyBanner } from '../../components/Common/ReadOnlyBanner';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { TextField } from '../../components/Common/TextField';
import { ExportSteps } from '../../components/Import/ExportSteps';
import { useExportReader } from '../../hooks/useExportReader';
import type { ScreenProps } from '../../navigation/navigators';
import { useAppSelector } from '../../store/hooks';
import { selectVillageRecord } from '../../store/villages/villageSelectors';

export function ImportScreen({ route: { params } }: ScreenProps<'Import'>): ReactElement {
  const village = useAppSelector(
    (state) => selectVillageRecord(state, params.villageId ?? '')?.village,
  );
  const [problem, setProblem] = useState(params.problem);
  const [text, setText] = useState('');
  const reader = useExportReader(setProblem, village);

  function retryWith(readSource: () => void): void {
    setProblem(undefined);
    readSource();
  }

  return (
    <Screen
      header={<StackHeader title={village ? `Import ${village.name}` : 'Import a village'} />}
      toolbar={
        problem && (
          <Banner tone="danger">{[problem.message, problem.detail].join('\n').trim()}</Banner>
        )
      }
      footer={
        text !== '' && (
          <AppButton
            label="Review import"
            onPress={() => retryWith(() => reader.previewText(text))}
          />
        )
      }
    >
      {village && <ReadOnlyBanner villageId={village.id} />}
      <ExportSteps />
      <AppButton
        icon="content-paste"
        label="Paste from clipboard"
        onPress={() => retryWith(reader.previewClipboard)}
      />
      <AppButton
        icon="file-outline"
        variant="secondary"
        label="Choose a file"
        onPress={() => retryWith(reader.previewFile)}
      />
      <TextField
        label="Export text"
        placeholder="Or paste the export here"
        hint="The export stays on this phone unless you back it up."
        value={text}
        onChangeText={setText}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.textInput}
        contentStyle={styles.textContent}
        containerStyle={styles.textField}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  textField: { marginTop: 8 },
  textContent: { paddingTop: 12, paddingBottom: 12 },
  textInput: { height: 130, fontSize: 13 },
});
