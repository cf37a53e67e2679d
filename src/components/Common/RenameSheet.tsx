import { useState, type ReactElement } from 'react';
import { MAX_NAME_LENGTH } from '../../domain/village/village';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppButton } from './AppButton';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface RenameSheetProps {
  title: string;
  initialName: string;
  /** Receives the trimmed name. The sheet stays open when it resolves to false. */
  onSave: (name: string) => Promise<boolean>;
  onClose: () => void;
}

export function RenameSheet({
  title,
  initialName,
  onSave,
  onClose,
}: RenameSheetProps): ReactElement {
  const [name, setName] = useState(initialName);
  const isEmpty = name.trim() === '';
  const [saveName, isSaving] = useAsyncAction(async () => {
    if (!isEmpty && (await onSave(name.trim()))) {
      onClose();
    }
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        isInSheet
        label="Name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={saveName}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        selectTextOnFocus
        error={isEmpty ? 'Enter a name.' : null}
      />
      <AppButton label="Save name" onPress={saveName} isLoading={isSaving} isDisabled={isEmpty} />
    </Sheet>
  );
}
