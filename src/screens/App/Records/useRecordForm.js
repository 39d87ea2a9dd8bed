import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '@context/AdaptersContext';
import { useRuntime } from '@context/RuntimeContext';

import { useDiscardPrompt } from './useDiscardPrompt';

/**
 * The state of a form that queues exactly one record and then closes. Pass the result to `RecordForm`.
 *
 * @param {object} options
 * @param {string} options.kind The kind of queued record.
 * @param {(values: object) => object} options.createBody Returns the request without `id` and `createdAt`.
 * @param {(body: object) => void} options.onSaved Called once the record is on disk.
 */
export function useRecordForm({ kind, airportId, initialValues, validationSchema, createBody, onSaved }) {
  const navigation = useNavigation();
  const { records } = useRuntime();
  const [id] = useState(useAdapters().createUuid);
  const [saveState, setSaveState] = useState({ status: 'idle' });
  // State is too late for taps that arrive before the next render.
  const isSaveStarted = useRef(false);

  async function saveValues(values) {
    if (isSaveStarted.current) return;
    isSaveStarted.current = true;
    setSaveState({ status: 'saving' });
    const body = { id, ...createBody(values) };
    try {
      await records.saveRecord({ kind, airportId, body });
    } catch (error) {
      isSaveStarted.current = false;
      setSaveState({ status: 'failed', error });
      return;
    }
    setSaveState({ status: 'saved' });
    onSaved(body);
  }

  const formik = useFormik({ initialValues, validationSchema, onSubmit: saveValues });
  const isSaving = saveState.status === 'saving';
  const isSaved = saveState.status === 'saved';
  const discardPrompt = useDiscardPrompt({ hasUnsavedChanges: formik.dirty && !isSaved, isSaving });

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  /** Calls `onFailure` when the values are invalid or the write failed. */
  async function submitForm({ onFailure }) {
    await formik.submitForm();
    if (!isSaveStarted.current) onFailure();
  }

  return { formik, submitForm, isSaving, saveError: saveState.error, discardPrompt };
}
