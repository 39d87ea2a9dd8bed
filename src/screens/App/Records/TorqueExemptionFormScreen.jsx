import { useTranslation } from 'react-i18next';

import { Notice } from '@components/molecules/Notice';
import { createTorqueExemptionSchema } from '@domain/forms/torqueExemptionForm';
import { useFeedback } from '@hooks/useFeedback';

import { NoteField } from './fields/NoteField';
import { RecordForm } from './form/RecordForm';
import { RecordFormLoader } from './form/RecordFormLoader';
import { useRecordForm } from './form/useRecordForm';

function TorqueExemptionForm({ source, params }) {
  const { torqueNever } = source.editedRecord?.body ?? params;
  const { t } = useTranslation('records', { keyPrefix: 'torque_exemption' });
  const { showSuccess } = useFeedback();
  const change = torqueNever ? 'set' : 'lift';
  const form = useRecordForm(source, {
    initialValues: { note: source.editedRecord?.body.note ?? '' },
    validationSchema: createTorqueExemptionSchema(torqueNever),
    createBody: ({ note }) => ({ lightId: source.light.id, torqueNever, note: note.trim() }),
    onSaved: () => showSuccess(t(`${change}.saved`)),
  });

  return (
    <RecordForm form={form} saveButton={{ label: t(`${change}.save`) }}>
      <Notice tone="neutral" message={t(`${change}.effect`)} />
      <NoteField label={t('reason')} placeholder={t(`${change}.placeholder`)} isRequired={torqueNever} />
    </RecordForm>
  );
}

export function TorqueExemptionFormScreen() {
  return <RecordFormLoader kind="torque_exemption" Form={TorqueExemptionForm} />;
}
