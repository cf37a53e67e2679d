import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { parseTag } from '../../domain/village/tag';
import { MAX_NAME_LENGTH } from '../../domain/village/village';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { refreshProfile } from '../../store/profiles/refreshProfile';
import { selectVillageRecords } from '../../store/villages/villageSelectors';
import { addVillage } from '../../store/villages/villageThunks';
import { AppButton } from '../Common/AppButton';
import { Sheet } from '../Common/Sheet';
import { TextField } from '../Common/TextField';

export function AddVillageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const records = useAppSelector(selectVillageRecords);
  const [tagText, setTagText] = useState('');
  const [name, setName] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const tagResult = parseTag(tagText);

  const [submitForm, isSaving] = useAsyncAction(async () => {
    setIsSubmitted(true);
    const villageId = tagResult.ok && (await dispatch(addVillage(tagResult.tag, name)));
    if (!villageId) {
      return;
    }
    onClose();
    const isDuplicate = records.some(({ village }) => village.id === villageId);
    if (isDuplicate) {
      navigation.navigate('VillageDetail', { villageId });
    } else {
      void dispatch(refreshProfile(villageId, { isSilent: true }));
    }
  });

  function openImport(): void {
    onClose();
    navigation.navigate('Import', {});
  }

  return (
    <Sheet title="Add a village" onClose={onClose}>
      <TextField
        isInSheet
        label="Player tag"
        placeholder="#2PQ8LYV90"
        hint="It is under your name in your game profile."
        value={tagText}
        onChangeText={setTagText}
        onSubmitEditing={submitForm}
        error={isSubmitted && !tagResult.ok ? tagResult.message : null}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        isInSheet
        label="Name (optional)"
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitForm}
        maxLength={MAX_NAME_LENGTH}
      />
      <AppButton label="Save village" onPress={submitForm} isLoading={isSaving} />
      <AppButton isCompact variant="text" label="Import an export instead" onPress={openImport} />
    </Sheet>
  );
}
