import { useTranslation } from 'react-i18next';

import { FormCard } from '@components/molecules/FormCard';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { createActionBody, createActionSchema, getInitialActionValues } from '@domain/actionForm';
import { ACTION_TYPES, isActionComplete } from '@domain/actions';
import { useFeedback } from '@hooks/useFeedback';
import { useLight } from '@hooks/useLight';
import { usePreferences } from '@hooks/usePreferences';
import { MissingLightScreen } from '@screens/App/LightDetail/MissingLightScreen';

import { BoltsField } from './BoltsField';
import { NoteField } from './NoteField';
import { RecordForm } from './RecordForm';
import { TorqueField } from './TorqueField';
import { useFormField } from './useFormField';
import { useRecordForm } from './useRecordForm';

function ActionTypeField() {
  const { t } = useTranslation('records');
  const { value, setValue } = useFormField('type');
  const options = ACTION_TYPES.map((type) => ({ value: type, label: t(`actionType.${type}`) }));
  return (
    <FormCard title={t('action.type')}>
      <SegmentedControl label={t('action.type')} options={options} value={value} onChange={setValue} />
    </FormCard>
  );
}

function ActionForm({ light }) {
  const { t } = useTranslation('records');
  const { showSuccess, showWarning } = useFeedback();
  const context = { light, torqueUnit: usePreferences().torqueUnit };

  function announceSave(savedAction) {
    if (isActionComplete(savedAction, light)) {
      showSuccess(t('action.saved', { type: t(`actionType.${savedAction.type}`) }));
    } else {
      showWarning(t('action.savedIncomplete'));
    }
  }

  const form = useRecordForm({
    kind: 'action',
    airportId: light.airportId,
    initialValues: getInitialActionValues(light),
    validationSchema: createActionSchema(context),
    createBody: (values) => createActionBody(values, context),
    onSaved: announceSave,
  });
  const action = createActionBody(form.formik.values, context);
  const isIncomplete = action.torqueNm !== null && !isActionComplete(action, light);

  return (
    <RecordForm
      form={form}
      title={t('action.title')}
      subtitle={light.code}
      saveLabel={t(isIncomplete ? 'action.saveIncomplete' : 'action.save')}
      saveIcon={isIncomplete ? 'content-save-outline' : 'check'}
    >
      <ActionTypeField />
      <TorqueField light={light} outOfRangeTorqueNm={isIncomplete ? action.torqueNm : null} />
      <BoltsField light={light} />
      <NoteField />
    </RecordForm>
  );
}

export function ActionFormScreen({ route }) {
  const light = useLight(route.params.airportId, route.params.lightId);
  return light ? <ActionForm key={light.id} light={light} /> : <MissingLightScreen />;
}
