import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { FormCard } from '@components/molecules/FormCard';
import { Notice } from '@components/molecules/Notice';
import { TextField } from '@components/molecules/TextField';
import { ConfirmDialog } from '@components/organisms/ConfirmDialog';
import { useRuntime } from '@context/RuntimeContext';
import { countCheckedRows } from '@domain/inspectionRound/checklist';
import { MAX_NOTE_LENGTH } from '@domain/notes';
import { useCommand } from '@hooks/useCommand';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useFeedback } from '@hooks/useFeedback';
import { useLights } from '@hooks/useLights';
import { useProgress } from '@hooks/useProgress';
import { useTapGuard } from '@hooks/useTapGuard';
import { describeCheckedCoverage } from '@i18n/describeRound';
import { Screen } from '@screens/Screen';

import { Checklist } from './Checklist';
import { FoundFaults } from './FoundFaults';
import { RoundFigures } from './RoundFigures';
import { StaleRoundNotice } from './StaleRoundNotice';
import { ROUND_KIND, useRound } from './useRound';

/** Holds the note, and stores each change so that it survives going back or a restart. */
function useStoredNote(progress) {
  const runtime = useRuntime();
  const [note, setNote] = useState(progress.state.note);
  const [noteError, setNoteError] = useState(null);

  function changeNote(text) {
    setNote(text);
    runtime.progress.updateState(progress.id, { note: text }).then(() => setNoteError(null), setNoteError);
  }

  return { note, noteError, changeNote };
}

/** Shows the round as it will be recorded, and saves it with a note. */
export function FinishRoundScreen({ navigation, route }) {
  const { airportId } = route.params;
  const { t } = useTranslation('round');
  const runtime = useRuntime();
  const { showSuccess } = useFeedback();
  const getErrorMessage = useErrorMessage();
  // Read once, because saving ends the progress while this screen is still closing.
  const [progress] = useState(useProgress(ROUND_KIND, airportId));
  const { id, startedAt } = progress;
  const { coverage, rows, faults } = useRound(airportId, progress);
  const { lights } = useLights(airportId);
  const { note, noteError, changeNote } = useStoredNote(progress);
  const [isConfirmingEmpty, setIsConfirmingEmpty] = useState(false);
  const isGuarded = useTapGuard(id);
  const uncheckedCount = rows.length - countCheckedRows(rows);
  const isEmpty = uncheckedCount === rows.length && faults.length === 0;

  const save = useCommand(async () => {
    const faultIds = faults.map((fault) => fault.id).reverse();
    const body = { id, airportId, startedAt, coverage, faultIds, note: note.trim() };
    await runtime.records.saveRecord({ kind: ROUND_KIND, airportId, body });
    await runtime.progress.endProgress(id);
    showSuccess(t('finish.saved'));
    navigation.popToTop();
  });
  const error = save.error ?? noteError;

  const footer = (
    <>
      {error && <Notice tone="danger" title={t('records:notSaved')} message={getErrorMessage(error)} />}
      <Button
        icon="check"
        label={t('finish.save')}
        disabled={isGuarded}
        isBusy={save.isRunning}
        onPress={isEmpty ? () => setIsConfirmingEmpty(true) : save.run}
      />
    </>
  );

  return (
    <Screen title={t('finish.title')} subtitle={describeCheckedCoverage(t, rows)} footer={footer}>
      <FormCard title={t('finish.note')} hint={t('common:optional')}>
        <TextField
          multiline
          label={t('finish.note')}
          placeholder={t('finish.notePlaceholder')}
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={changeNote}
        />
      </FormCard>
      <StaleRoundNotice startedAt={startedAt} />
      <RoundFigures rows={rows} faultCount={faults.length} />
      {uncheckedCount > 0 && <Notice title={t('finish.unchecked', { count: uncheckedCount })} />}
      <Checklist rows={rows} faults={faults} lights={lights} />
      <FoundFaults faults={faults} startedAt={startedAt} />
      {isConfirmingEmpty && (
        <ConfirmDialog
          title={t('finish.emptyTitle')}
          message={t('finish.emptyMessage')}
          confirmLabel={t('finish.saveEmpty')}
          onConfirm={save.run}
          onClose={() => setIsConfirmingEmpty(false)}
        />
      )}
    </Screen>
  );
}
