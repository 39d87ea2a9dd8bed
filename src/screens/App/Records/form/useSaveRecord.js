import { useRef, useState } from 'react';

import { useAdapters } from '@context/AdaptersContext';
import { useRuntime } from '@context/RuntimeContext';

/**
 * Queues a new record, or updates the edited one, at most once. The record's id is fixed on mount.
 *
 * @param {import('./RecordFormLoader').FormSource} source
 * @param {{createBody: (values: object) => object, onSaved: (body: object) => void}} options
 */
export function useSaveRecord({ draftReference, editedRecord }, { createBody, onSaved }) {
  const { kind, airportId } = draftReference;
  const { records, drafts } = useRuntime();
  const { createUuid, haptics } = useAdapters();
  const [id] = useState(() => editedRecord?.id ?? createUuid());
  const [{ status, error }, setState] = useState({ status: 'idle' });
  // State is too late for taps that arrive before the next render.
  const isSaveStarted = useRef(false);

  async function saveRecord(values) {
    if (isSaveStarted.current) return;
    isSaveStarted.current = true;
    setState({ status: 'saving' });
    const body = { id, ...createBody(values) };
    try {
      // A draft that outlived its record would be restored and saved a second time.
      await drafts.removeDraft(draftReference);
      await (editedRecord
        ? records.updateRecord({ id, body })
        : records.saveRecord({ kind, airportId, body }));
    } catch (saveError) {
      await Promise.allSettled([drafts.writeDraft(draftReference, values)]);
      isSaveStarted.current = false;
      setState({ status: 'failed', error: saveError });
      haptics.notifyError();
      return;
    }
    setState({ status: 'saved' });
    onSaved(body);
  }

  return { id, saveRecord, isSaving: status === 'saving', isSaved: status === 'saved', error };
}
