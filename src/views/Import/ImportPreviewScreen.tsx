import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { AppButton } from '../../components/Common/AppButton';
import { AppDialog } from '../../components/Common/AppDialog';
import { Banner } from '../../components/Common/Banner';
import { ReadOnlyBanner } from '../../components/Common/ReadOnlyBanner';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { TextField } from '../../components/Common/TextField';
import { ImportChangeList } from '../../components/Import/ImportChangeList';
import { ImportSummary } from '../../components/Import/ImportSummary';
import { UnknownItemsNotice } from '../../components/Import/UnknownItemsNotice';
import { VillageLimitDialog } from '../../components/Villages/VillageLimitDialog';
import type { VillageExport } from '../../domain/import/convertExport';
import { buildImportPreview } from '../../domain/import/importPreview';
import { MAX_NAME_LENGTH } from '../../domain/village/village';
import { getDefaultName } from '../../domain/village/villageRecord';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import type { ScreenProps } from '../../navigation/navigators';
import { useOpenBoard } from '../../navigation/useOpenBoard';
import { useServices } from '../../services/ServicesContext';
import { selectCanAddVillage } from '../../store/account/villageAccess';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { noticeDismissed } from '../../store/noticeSlice';
import { refreshProfile } from '../../store/profiles/refreshProfile';
import { applyImport } from '../../store/villages/importThunks';
import { selectVillageRecordByTag } from '../../store/villages/villageSelectors';

function ImportReview({ villageExport }: { villageExport: VillageExport }): ReactElement {
  const dispatch = useAppDispatch();
  const openBoard = useOpenBoard();
  const { getNow } = useServices();
  // The first value is kept, so that the diff does not empty itself while the screen closes.
  const [record] = useState(
    useAppSelector((state) => selectVillageRecordByTag(state, villageExport.playerTag)),
  );
  const preview = useMemo(
    () => buildImportPreview(record, villageExport, getNow()),
    [record, villageExport, getNow],
  );
  const isOverLimit = !useAppSelector(selectCanAddVillage) && !record;
  const isReadOnly = useIsReadOnly(record?.village.id ?? '') && record !== undefined;
  const [name, setName] = useState('');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [isApplied, setIsApplied] = useState(false);
  const { levelChanges, addedTimers, movedTimers, removedTimers } = preview;
  const changeCount = [levelChanges, addedTimers, movedTimers, removedTimers].flat().length;

  // An Undo that is still on screen would change the village behind this diff.
  useEffect(() => void dispatch(noticeDismissed()), [dispatch]);

  const [applyExport, isApplying] = useAsyncAction(async () => {
    setIsDialogOpen(false);
    const villageId = await dispatch(applyImport(villageExport, name));
    if (villageId === null) {
      return;
    }
    setIsApplied(true);
    openBoard();
    if (!record) {
      void dispatch(refreshProfile(villageId, { isSilent: true }));
    }
  });

  const summary = (
    <>
      {record && <ReadOnlyBanner villageId={record.village.id} />}
      <ImportSummary village={record?.village} villageExport={villageExport} preview={preview} />
      {!record && (
        <TextField
          label="Village name"
          placeholder={getDefaultName(villageExport.playerTag)}
          value={name}
          onChangeText={setName}
          maxLength={MAX_NAME_LENGTH}
        />
      )}
      {preview.isOlder && (
        <Banner tone="warning">This export is older than your last import.</Banner>
      )}
      {changeCount === 0 && (
        <Banner tone="success">Your levels and timers already match this export.</Banner>
      )}
      <UnknownItemsNotice unknownIds={villageExport.unknownIds} />
    </>
  );
  const applyButton = (
    <AppButton
      label={record ? 'Apply import' : 'Add village'}
      isLoading={isApplying}
      isDisabled={isReadOnly || isApplied}
      onPress={isOverLimit || preview.isOlder ? () => setIsDialogOpen(true) : applyExport}
    />
  );
  return (
    <Screen
      header={<StackHeader title="Review import" />}
      footer={applyButton}
      isScrollable={false}
    >
      <ImportChangeList preview={preview} header={summary} />
      {isDialogOpen && isOverLimit && <VillageLimitDialog onClose={() => setIsDialogOpen(false)} />}
      {isDialogOpen && preview.isOlder && (
        <AppDialog
          title="Apply an older export?"
          message="Levels and timers go back to how they were then. You can undo this."
          confirmLabel="Apply anyway"
          onConfirm={applyExport}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
}

export function ImportPreviewScreen({ route }: ScreenProps<'ImportPreview'>): ReactElement {
  const { villageExport } = route.params;
  return <ImportReview key={villageExport.playerTag} villageExport={villageExport} />;
}
