import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Notice } from '@components/molecules/Notice';
import { noteSchema } from '@domain/notes';
import { useFault } from '@hooks/useFault';
import { useFeedback } from '@hooks/useFeedback';
import { getFaultStatusPill } from '@i18n/describeFault';
import { NoteField } from '@screens/App/Records/fields/NoteField';
import { RecordForm } from '@screens/App/Records/form/RecordForm';
import { RecordFormLoader } from '@screens/App/Records/form/RecordFormLoader';
import { useRecordForm } from '@screens/App/Records/form/useRecordForm';

import { FaultCard } from './FaultCard';

const validationSchema = object({ note: noteSchema });

function EffectNotice({ kind, fault }) {
  const { t } = useTranslation('faults');
  if (fault.status === 'resolved') return <Notice tone="neutral" message={t(`${kind}.effect`)} />;
  return <Notice message={t('statusChanged', { status: getFaultStatusPill(t, fault.status).label })} />;
}

function FaultStatusForm({ source, params: { kind, airportId, lightId, faultId } }) {
  const { t } = useTranslation('faults', { keyPrefix: kind });
  const { showSuccess } = useFeedback();
  const fault = useFault(airportId, faultId);
  const form = useRecordForm(source, {
    initialValues: { note: '' },
    validationSchema,
    createBody: ({ note }) => ({ lightId, faultId, note: note.trim() }),
    onSaved: () => showSuccess(t('saved')),
  });
  const hasOwnEvent = fault?.events.some((event) => event.id === form.recordId);

  return (
    <RecordForm form={form}>
      {fault && <FaultCard fault={fault} />}
      {fault && !hasOwnEvent && <EffectNotice kind={kind} fault={fault} />}
      <NoteField placeholder={t('notePlaceholder')} />
    </RecordForm>
  );
}

/** Closes or reopens a fault, by the route's `kind`: 'fault_close' or 'fault_reopen'. */
export function FaultStatusFormScreen({ route }) {
  return <RecordFormLoader kind={route.params.kind} Form={FaultStatusForm} />;
}
