import { FormikProvider } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Notice } from '@components/molecules/Notice';
import { Dialog } from '@components/organisms/Dialog';
import { useAdapters } from '@context/AdaptersContext';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { Screen } from '@screens/Screen';

function DiscardDialog({ prompt }) {
  const { t } = useTranslation('records');
  return (
    <Dialog
      title={t('discard.title')}
      message={t('discard.message')}
      onDismiss={prompt.dismiss}
      actions={[
        { label: t('discard.keepEditing'), onPress: prompt.dismiss },
        { label: t('discard.confirm'), variant: 'dangerOutline', onPress: prompt.confirm },
      ]}
    />
  );
}

/**
 * The frame of a record form: its fields, the pinned save button, a failed write and the discard prompt.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('./useRecordForm').useRecordForm>} props.form
 */
export function RecordForm({ form, title, subtitle, saveLabel, saveIcon = 'check', children }) {
  const { t } = useTranslation('records');
  const { haptics } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const scrollRef = useRef(null);

  function revealFailure() {
    haptics.notifyError();
    // Required fields come first, so their errors are at the top.
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function handleSave() {
    Keyboard.dismiss();
    form.submitForm({ onFailure: revealFailure });
  }

  const footer = (
    <>
      {form.saveError && (
        <Notice tone="danger" title={t('notSaved')} message={getErrorMessage(form.saveError)} />
      )}
      <Button label={saveLabel} icon={saveIcon} isBusy={form.isSaving} onPress={handleSave} />
    </>
  );

  return (
    <FormikProvider value={form.formik}>
      <Screen title={title} subtitle={subtitle} navigationIcon="close" scrollRef={scrollRef} footer={footer}>
        {children}
      </Screen>
      {form.discardPrompt && <DiscardDialog prompt={form.discardPrompt} />}
    </FormikProvider>
  );
}
