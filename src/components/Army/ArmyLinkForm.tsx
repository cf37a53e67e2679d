import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { parseArmyLink } from '../../domain/army/parseArmyLink';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../services/ServicesContext';
import { saveArmy } from '../../store/armies/armyThunks';
import { useAppDispatch } from '../../store/hooks';
import { layout } from '../../theme/layout';
import { AppButton } from '../Common/AppButton';
import { TextField } from '../Common/TextField';

interface ArmyLinkFormProps {
  villageId: string;
  onSaved: (armyId: string) => void;
}

/** Imports the typed link, or the clipboard's while the field is empty. */
export function ArmyLinkForm({ villageId, onSaved }: ArmyLinkFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const services = useServices();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const hasText = text.trim() !== '';

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  const [importLink, isImporting] = useAsyncAction(async () => {
    const result = parseArmyLink(hasText ? text : await services.readClipboard());
    if (!result.ok) {
      setError(result.message);
      return;
    }
    const armyId = await dispatch(saveArmy(villageId, result.army));
    if (armyId !== undefined) {
      changeText('');
      onSaved(armyId);
    }
  });

  return (
    <View style={layout.cardStack}>
      <TextField
        label="Army link"
        placeholder="link.clashofclans.com/…"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={importLink}
        error={error}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
      />
      <AppButton
        label={hasText ? 'Import army' : 'Paste army link'}
        icon={hasText ? 'tray-arrow-down' : 'clipboard-outline'}
        isLoading={isImporting}
        onPress={importLink}
      />
    </View>
  );
}
