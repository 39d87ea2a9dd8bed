import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { EmptyState } from '@components/molecules/EmptyState';
import { ErrorState } from '@components/molecules/ErrorState';
import { LoadingState } from '@components/molecules/LoadingState';
import { Notice } from '@components/molecules/Notice';
import { HistoryEntry } from '@components/organisms/HistoryEntry';
import { findFaultResolvedBy, voidSchema } from '@domain/voids';
import { useFeedback } from '@hooks/useFeedback';
import { useLightFaults } from '@hooks/useLightFaults';
import { useLightHistory } from '@hooks/useLightHistory';
import { NoteField } from '@screens/App/Records/fields/NoteField';
import { RecordForm } from '@screens/App/Records/form/RecordForm';
import { RecordFormLoader } from '@screens/App/Records/form/RecordFormLoader';
import { useRecordForm } from '@screens/App/Records/form/useRecordForm';
import { Screen } from '@screens/Screen';

import { ReopenOffer } from './ReopenOffer';

function VoidForm({ source, entry }) {
  const { t } = useTranslation('records', { keyPrefix: 'record_void' });
  const { showSuccess } = useFeedback();
  const { id: lightId, airportId } = source.light;
  const resolvedFault = findFaultResolvedBy(useLightFaults(airportId, lightId), entry.id);
  const form = useRecordForm(source, {
    initialValues: { reason: source.editedRecord?.body.reason ?? '' },
    validationSchema: voidSchema,
    createBody: ({ reason }) => ({
      lightId,
      recordKind: entry.kind,
      recordId: entry.id,
      reason: reason.trim(),
      voidedRecord: entry.record,
    }),
    onSaved: () => showSuccess(t('saved')),
    closesOnSave: resolvedFault === null,
  });
  const isVoidedByOther = entry.record.void && entry.record.void.id !== form.recordId;

  return (
    <RecordForm
      form={form}
      saveButton={source.editedRecord ? undefined : { variant: 'danger', icon: 'cancel' }}
    >
      <Card>
        <HistoryEntry airportId={airportId} entry={entry} isLast />
      </Card>
      {isVoidedByOther && <Notice message={t('alreadyVoided')} />}
      <NoteField name="reason" label={t('reason')} placeholder={t('placeholder')} isRequired />
      <Notice tone="neutral" message={t('effect')} />
      {form.isSaved && resolvedFault && <ReopenOffer fault={resolvedFault} />}
    </RecordForm>
  );
}

function SearchStatus({ history }) {
  const { t } = useTranslation('records', { keyPrefix: 'record_void' });
  if (history.error)
    return <ErrorState title={t('errorTitle')} error={history.error} onRetry={history.reload} />;
  if (history.status === 'loading' || history.hasMore) return <LoadingState message={t('loading')} />;
  return <EmptyState icon="file-question-outline" title={t('missingTitle')} message={t('missingMessage')} />;
}

/** Pages through the light's history until it has the record to void. */
function VoidedEntryLoader({ source, params: { airportId, lightId, voidedId } }) {
  const { t } = useTranslation('records', { keyPrefix: 'record_void' });
  const history = useLightHistory(airportId, lightId);
  const { entries, status, hasMore, loadMore } = history;
  const entry = entries.find(({ id }) => id === (voidedId ?? source.editedRecord.body.recordId));

  useEffect(() => {
    if (!entry && hasMore && status === 'ready') loadMore();
  }, [entry, entries, hasMore, status, loadMore]);

  if (entry) return <VoidForm source={source} entry={entry} />;
  return (
    <Screen title={t('title')} subtitle={source.light.code} navigationIcon="close">
      <SearchStatus history={history} />
    </Screen>
  );
}

export function VoidFormScreen() {
  return <RecordFormLoader kind="record_void" Form={VoidedEntryLoader} />;
}
