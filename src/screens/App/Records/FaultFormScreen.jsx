import { useTranslation } from 'react-i18next';

import { createFaultBody, faultSchema, getInitialFaultValues } from '@domain/forms/faultForm';
import { FAULT_SEVERITIES } from '@domain/faults';
import { useFaultFeedback } from '@hooks/useFaultFeedback';

import { CategoryField } from './fields/CategoryField';
import { ExistingFaultNotice } from './fields/ExistingFaultNotice';
import { NoteField } from './fields/NoteField';
import { PhotosField } from './fields/PhotosField';
import { SegmentedField } from './fields/SegmentedField';
import { RecordForm } from './form/RecordForm';
import { RecordFormLoader } from './form/RecordFormLoader';
import { useRecordForm } from './form/useRecordForm';

function FaultForm({ source, params }) {
  const { t } = useTranslation('records', { keyPrefix: 'fault' });
  const announceFault = useFaultFeedback(source.light.airportId);
  const { light, editedRecord } = source;
  const form = useRecordForm(source, {
    initialValues: getInitialFaultValues(editedRecord?.body ?? params),
    validationSchema: faultSchema,
    createBody: (values) => createFaultBody(values, light),
    onSaved: ({ id }) => announceFault(id, t('saved')),
  });
  const { category } = form.formik.values;
  const severityOptions = FAULT_SEVERITIES.map((value) => ({ value, label: t(`severityLevel.${value}`) }));

  return (
    <RecordForm form={form}>
      <CategoryField>
        <ExistingFaultNotice light={light} category={category} excludedFaultId={form.recordId} />
      </CategoryField>
      <SegmentedField name="severity" label={t('severity')} options={severityOptions} />
      <NoteField
        name="description"
        label={t('description')}
        placeholder={t('descriptionPlaceholder')}
        isRequired={category === 'other'}
      />
      <PhotosField airportId={light.airportId} />
    </RecordForm>
  );
}

export function FaultFormScreen() {
  return <RecordFormLoader kind="fault" Form={FaultForm} />;
}
