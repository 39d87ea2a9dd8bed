import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { FormCard } from '@components/molecules/FormCard';
import { TextField } from '@components/molecules/TextField';
import { DayButton } from '@components/organisms/DayButton';
import { MAX_WRENCH_ID_LENGTH } from '@domain/torqueRun/wrench';
import { useFormField } from '@screens/App/Records/fields/useFormField';

import { CalibrationNotice } from './CalibrationNotice';

export function WrenchCard({ previousId }) {
  const { t } = useTranslation('torqueRun');
  const id = useFormField('wrenchId');
  const dueDate = useFormField('wrenchCalibrationDueDate');

  function changeId(text) {
    // The date belongs to the previous wrench.
    if (id.value === previousId) dueDate.setValue(null);
    id.setValue(text);
  }

  return (
    <FormCard title={t('wrench.id')} hint={t('common:optional')}>
      <TextField
        label={t('wrench.id')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_WRENCH_ID_LENGTH}
        value={id.value}
        onChangeText={changeId}
      />
      <Row>
        <DayButton
          label={t('wrench.dueDate')}
          value={dueDate.value && dayjs(dueDate.value).toISOString()}
          onChange={(day) => dueDate.setValue(dayjs(day).format('YYYY-MM-DD'))}
        />
        {dueDate.value && (
          <IconButton icon="close" label={t('wrench.removeDueDate')} onPress={() => dueDate.setValue(null)} />
        )}
      </Row>
      <CalibrationNotice dueDate={dueDate.value} message={t('wrench.expiredAdvice')} />
    </FormCard>
  );
}
