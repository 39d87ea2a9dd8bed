import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect, useState } from 'react';

import { useDiscardPrompt } from './useDiscardPrompt';
import { useDraft } from './useDraft';
import { useSaveRecord } from './useSaveRecord';

/**
 * The state of a form that saves one record and then closes. Pass the result to `RecordForm`.
 *
 * @param {import('./RecordFormLoader').FormSource} source
 * @param {object} options
 * @param {(values: object) => object} options.createBody Returns the request without `id` and `createdAt`.
 * @param {(body: object) => void} options.onSaved Called once the record is on disk.
 */
export function useRecordForm(
  source,
  { initialValues, validationSchema, createBody, onSaved, closesOnSave = true },
) {
  const navigation = useNavigation();
  const [isRestored, setIsRestored] = useState(source.draft !== null);
  const {
    id,
    saveRecord,
    isSaving,
    isSaved,
    error: saveError,
  } = useSaveRecord(source, { createBody, onSaved });
  const formik = useFormik({
    initialValues: { ...initialValues, ...source.draft },
    validationSchema,
    onSubmit: saveRecord,
  });
  const hasUnsavedChanges = (formik.dirty || isRestored) && !isSaved;
  const draft = useDraft(source.draftReference, hasUnsavedChanges && !isSaving ? formik.values : null);
  const discardPrompt = useDiscardPrompt({ hasUnsavedChanges, isSaving, onDiscard: draft.removeDraft });

  useEffect(() => {
    if (isSaved && closesOnSave) navigation.goBack();
  }, [isSaved, closesOnSave, navigation]);

  function resetValues() {
    setIsRestored(false);
    formik.resetForm({ values: initialValues });
  }

  return {
    recordId: id,
    source,
    formik,
    isSaving,
    isSaved,
    saveError,
    draftError: draft.error,
    isRestored,
    resetValues,
    discardPrompt,
  };
}
