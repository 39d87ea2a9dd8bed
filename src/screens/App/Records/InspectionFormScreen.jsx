import { useTranslation } from 'react-i18next';

import {
  createInspectionBody,
  getInitialInspectionValues,
  inspectionSchema,
} from '@domain/forms/inspectionForm';
import { INSPECTION_ITEMS } from '@domain/inspections';
import { useFeedback } from '@hooks/useFeedback';

import { ChecklistItemField } from './fields/ChecklistItemField';
import { NoteField } from './fields/NoteField';
import { PhotosField } from './fields/PhotosField';
import { RecordForm } from './form/RecordForm';
import { RecordFormLoader } from './form/RecordFormLoader';
import { useRecordForm } from './form/useRecordForm';

function InspectionForm({ source }) {
  const { t } = useTranslation('records', { keyPrefix: 'inspection' });
  const { showSuccess } = useFeedback();
  const { light, editedRecord } = source;
  const form = useRecordForm(source, {
    initialValues: getInitialInspectionValues(editedRecord?.body),
    validationSchema: inspectionSchema,
    createBody: (values) => createInspectionBody(values, light),
    onSaved: () => showSuccess(t('saved')),
  });
  const checkedCount = Object.values(form.formik.values.items).filter(Boolean).length;

  return (
    <RecordForm form={form} progress={t('progress', { checkedCount, itemCount: INSPECTION_ITEMS.length })}>
      {INSPECTION_ITEMS.map((item) => (
        <ChecklistItemField key={item} light={light} item={item} />
      ))}
      <NoteField />
      <PhotosField airportId={light.airportId} />
    </RecordForm>
  );
}

export function InspectionFormScreen() {
  return <RecordFormLoader kind="inspection" Form={InspectionForm} />;
}
