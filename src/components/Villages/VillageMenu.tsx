import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { Village } from '../../domain/village/village';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useAppDispatch } from '../../store/hooks';
import { undoLastImport } from '../../store/villages/importThunks';
import { deleteVillage, renameVillage } from '../../store/villages/villageThunks';
import { colors } from '../../theme/colors';
import { AppDialog } from '../Common/AppDialog';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { RenameSheet } from '../Common/RenameSheet';
import { RoundButton } from '../Common/RoundButton';
import { Sheet } from '../Common/Sheet';

type Overlay = 'menu' | 'rename' | 'undoImport' | 'delete';

export function VillageMenu({ village }: { village: Village }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isWritable = !useIsReadOnly(village.id);
  const [overlay, setOverlay] = useState<Overlay | null>(null);

  function closeOverlay(): void {
    setOverlay(null);
  }

  function openSnapshots(): void {
    closeOverlay();
    navigation.navigate('Snapshots', { villageId: village.id });
  }

  function confirmUndo(): void {
    closeOverlay();
    void dispatch(undoLastImport(village.id));
  }

  function confirmDelete(): void {
    closeOverlay();
    navigation.goBack();
    void dispatch(deleteVillage(village.id));
  }

  return (
    <>
      <RoundButton
        icon="dots-vertical"
        label="Village options"
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <Sheet title={village.name} subtitle={village.playerTag} onClose={closeOverlay}>
          <ListCard>
            {isWritable && (
              <ListRow icon="pencil-outline" title="Rename" onPress={() => setOverlay('rename')} />
            )}
            <ListRow icon="compare-horizontal" title="Compare backups" onPress={openSnapshots} />
            {isWritable && village.importUpdatedAt !== null && (
              <ListRow
                icon="undo"
                title="Undo last import"
                onPress={() => setOverlay('undoImport')}
              />
            )}
            <ListRow
              icon="delete-outline"
              iconColor={colors.danger}
              title="Delete village"
              onPress={() => setOverlay('delete')}
            />
          </ListCard>
        </Sheet>
      )}
      {overlay === 'rename' && (
        <RenameSheet
          title="Rename village"
          initialName={village.name}
          onSave={(name) => dispatch(renameVillage(village.id, name))}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'undoImport' && (
        <AppDialog
          title="Undo the last import?"
          message="Levels and timers go back to just before it, without what you logged since. Today’s village is kept as a snapshot."
          confirmLabel="Undo import"
          onConfirm={confirmUndo}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <AppDialog
          isDestructive
          title={`Delete ${village.name}?`}
          message="This removes its levels, timers, priorities, armies, reminders, missions, history and snapshots from this phone. Your game and cloud backups are not touched."
          confirmLabel="Delete"
          onConfirm={confirmDelete}
          onDismiss={closeOverlay}
        />
      )}
    </>
  );
}
