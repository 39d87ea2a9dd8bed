import { useTranslation } from 'react-i18next';

import {
  convertActionDraft,
  createActionBody,
  createActionSchema,
  getInitialActionValues,
} from '@domain/forms/actionForm';
import { ACTION_TYPES, isActionComplete, isTorqueAction } from '@domain/actions';
import { useFeedback } from '@hooks/useFeedback';

import { BoltsField } from './fields/BoltsField';
import { LinkedFaultField } from './fields/LinkedFaultField';
import { NoteField } from './fields/NoteField';
import { SegmentedField } from './fields/SegmentedField';
import { SerialField } from './fields/SerialField';
import { TorqueField } from './fields/TorqueField';
import { RecordForm } from './form/RecordForm';
import { RecordFormLoader } from './form/RecordFormLoader';
import { useRecordForm } from './form/useRecordForm';
import { useActionFormContext } from './useActionFormContext';

function ActionForm({ source, params }) {
  const { t } = useTranslation('records');
  const { showSuccess, showWarning } = useFeedback();
  const { light, editedRecord } = source;
  const context = useActionFormContext(source);
  const convertedSource = { ...source, draft: convertActionDraft(source.draft, context.torqueUnit) };
  const getTypeLabel = (type) => t(`history:actionType.${type}`);

  const form = useRecordForm(convertedSource, {
    initialValues: getInitialActionValues(context, params.faultId),
    validationSchema: createActionSchema(context),
    createBody: (values) => createActionBody(values, context),
    onSaved: (body) =>
      isActionComplete(body, light)
        ? showSuccess(t('action.saved', { type: getTypeLabel(body.type) }))
        : showWarning(t('action.savedIncomplete')),
  });
  const action = createActionBody(form.formik.values, context);
  const isIncomplete = action.torqueNm !== null && !isActionComplete(action, light);
  const saveButton = isIncomplete
    ? { label: t('action.saveIncomplete'), icon: 'content-save-outline' }
    : undefined;
  const typeOptions = ACTION_TYPES.map((value) => ({ value, label: getTypeLabel(value) }));
  const hideErrors = () => form.formik.setTouched({}, false);

  return (
    <RecordForm form={form} saveButton={saveButton}>
      <SegmentedField name="type" label={t('action.type')} options={typeOptions} onChange={hideErrors} />
      {isTorqueAction(action) && (
        <>
          <TorqueField
            light={light}
            outOfRangeTorqueNm={isIncomplete ? action.torqueNm : null}
            isEdit={Boolean(editedRecord)}
          />
          <BoltsField light={light} />
        </>
      )}
      {action.type === 'replace' && <SerialField previousSerial={action.previousSerial} />}
      {action.type === 'repair' && <NoteField isRequired placeholder={t('action.repairNote')} />}
      <LinkedFaultField faults={context.faults} actionId={form.recordId} isIncomplete={isIncomplete} />
      {action.type !== 'repair' && <NoteField />}
    </RecordForm>
  );
}

export function ActionFormScreen() {
  return <RecordFormLoader kind="action" Form={ActionForm} />;
}
