import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Notice } from '@components/molecules/Notice';
import { useAdapters } from '@context/AdaptersContext';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { joinParts } from '@i18n/joinParts';
import { Screen } from '@screens/Screen';

import { DiscardDialog } from './DiscardDialog';
import { useFormScroll } from './useFormScroll';

function RestoredDraftNotice({ onReset }) {
  const { t } = useTranslation('records', { keyPrefix: 'draft' });
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice tone="info" icon="restore" message={t('restored')} />
      <Button
        variant="outline"
        size="compact"
        label={t('startAgain')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DiscardDialog onConfirm={onReset} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function FormNotices({ form }) {
  const { t } = useTranslation('records');
  const getErrorMessage = useErrorMessage();
  const { editedRecord } = form.source;
  return (
    <>
      {editedRecord?.syncState === 'failed' && (
        <Notice tone="danger" title={t('refused')} message={getErrorMessage(editedRecord.error)} />
      )}
      {form.isRestored && <RestoredDraftNotice onReset={form.resetValues} />}
    </>
  );
}

function StorageNotice({ saveError, draftError }) {
  const { t } = useTranslation('records');
  const getErrorMessage = useErrorMessage();
  if (saveError) return <Notice tone="danger" title={t('notSaved')} message={getErrorMessage(saveError)} />;
  return draftError && <Notice message={t('draft.notKept')} />;
}

/**
 * The frame of a record form: its fields, the pinned save button, storage failures and the discard prompt.
 * The title and the default save label are those of the record's kind in the `records` namespace.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('./useRecordForm').useRecordForm>} props.form
 * @param {string} [props.progress] Shown after the light's code.
 * @param {{label: string, icon: string}} [props.saveButton] Overrides the default.
 */
export function RecordForm({ form, progress, saveButton, children }) {
  const { t } = useTranslation('records');
  const { haptics } = useAdapters();
  const scrollRef = useFormScroll();
  const { formik, source } = form;
  const { kind } = source.draftReference;

  function revealErrors(errors) {
    if (Object.keys(errors).length === 0) return;
    haptics.notifyError();
    // Required fields come first, so their errors are at the top.
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function handleSave() {
    Keyboard.dismiss();
    formik.validateForm().then(revealErrors);
    formik.handleSubmit();
  }

  const footer = (
    <>
      <StorageNotice saveError={form.saveError} draftError={form.draftError} />
      <Button
        label={t(source.editedRecord ? 'saveChanges' : `${kind}.save`)}
        icon="check"
        isBusy={form.isSaving}
        onPress={handleSave}
        {...saveButton}
      />
    </>
  );

  return (
    <FormikProvider value={formik}>
      <Screen
        title={t(source.editedRecord ? `${kind}.editTitle` : `${kind}.title`)}
        subtitle={joinParts(source.light.code, progress)}
        navigationIcon="close"
        scrollRef={scrollRef}
        footer={footer}
      >
        <FormNotices form={form} />
        {children}
      </Screen>
      {form.discardPrompt && (
        <DiscardDialog onConfirm={form.discardPrompt.confirm} onClose={form.discardPrompt.dismiss} />
      )}
    </FormikProvider>
  );
}
