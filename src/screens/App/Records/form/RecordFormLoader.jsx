import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@context/RuntimeContext';
import { useLight } from '@hooks/useLight';
import { useQueuedRecord } from '@hooks/useQueuedRecord';
import { MissingLightScreen } from '@screens/App/LightDetail/MissingLightScreen';
import { Screen } from '@screens/Screen';
import { UnavailableState } from '@screens/UnavailableState';

/**
 * @typedef {object} FormSource What a record form starts from.
 * @property {import('@services/api/types').Light} light
 * @property {import('@sync/createDrafts').DraftReference} draftReference
 * @property {object | null} draft The values of a form that was interrupted.
 * @property {object | null} editedRecord The queued record as it was when the form opened.
 */

/** Returns undefined while loading. An unreadable draft must not prevent a new record, so it counts as none. */
function useStoredDraft(draftReference) {
  const { drafts } = useRuntime();
  const [draft, setDraft] = useState(undefined);
  useEffect(() => {
    drafts.readDraft(draftReference).then(setDraft, () => setDraft(null));
  }, [drafts, draftReference]);
  return draft;
}

function UploadedRecordScreen() {
  const { t } = useTranslation('records');
  return (
    <Screen title={t('uploaded.screenTitle')}>
      <UnavailableState
        icon="cloud-check-outline"
        title={t('uploaded.title')}
        message={t('uploaded.message')}
      />
    </Screen>
  );
}

function FormSourceLoader({ kind, params, Form }) {
  const { t } = useTranslation('records');
  const { airportId, lightId, recordId } = params;
  const [draftReference] = useState({ ...params, kind });
  const [editedRecord] = useState(useQueuedRecord(recordId));
  const draft = useStoredDraft(draftReference);
  const light = useLight(airportId, lightId);

  if (recordId && !editedRecord) return <UploadedRecordScreen />;
  if (draft === undefined) return <Screen title={t(`${kind}.title`)} navigationIcon="close" />;
  if (!light) return <MissingLightScreen />;
  return <Form source={{ light, draftReference, draft, editedRecord }} params={params} />;
}

/** Renders `<Form source params>` for the current route, once its FormSource is loaded. */
export function RecordFormLoader({ kind, Form }) {
  const { params } = useRoute();
  return <FormSourceLoader key={JSON.stringify(params)} kind={kind} params={params} Form={Form} />;
}
