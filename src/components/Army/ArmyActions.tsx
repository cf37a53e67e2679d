import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { Army } from '../../domain/army/army';
import { deleteArmy, renameArmy } from '../../store/armies/armyThunks';
import { useAppDispatch } from '../../store/hooks';
import { AppDialog } from '../Common/AppDialog';
import { RenameSheet } from '../Common/RenameSheet';
import { RoundButton } from '../Common/RoundButton';

/** The header's rename and delete buttons. */
export function ArmyActions({ villageId, army }: { villageId: string; army: Army }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [openModal, setOpenModal] = useState<'rename' | 'delete' | null>(null);

  function confirmDeletion(): void {
    setOpenModal(null);
    navigation.goBack();
    void dispatch(deleteArmy(villageId, army));
  }

  return (
    <>
      <RoundButton
        icon="pencil-outline"
        label="Rename army"
        onPress={() => setOpenModal('rename')}
      />
      <RoundButton
        icon="delete-outline"
        label="Delete army"
        onPress={() => setOpenModal('delete')}
      />
      {openModal === 'rename' && (
        <RenameSheet
          title="Rename army"
          initialName={army.name}
          onSave={(name) => dispatch(renameArmy(villageId, army.id, name))}
          onClose={() => setOpenModal(null)}
        />
      )}
      {openModal === 'delete' && (
        <AppDialog
          isDestructive
          title={`Delete ${army.name}?`}
          message="This removes the saved army. Priorities that it raised stay as they are."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onDismiss={() => setOpenModal(null)}
        />
      )}
    </>
  );
}
