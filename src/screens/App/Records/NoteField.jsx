import { useTranslation } from 'react-i18next';

import { FormCard } from '@components/molecules/FormCard';
import { TextField } from '@components/molecules/TextField';
import { MAX_NOTE_LENGTH } from '@domain/notes';

import { useFormField } from './useFormField';

export function NoteField() {
  const { t } = useTranslation('records');
  const { value, setValue, error } = useFormField('note', { max: MAX_NOTE_LENGTH });
  return (
    <FormCard title={t('note')} hint={t('common:optional')}>
      <TextField
        multiline
        label={t('note')}
        placeholder={t('notePlaceholder')}
        value={value}
        error={error}
        onChangeText={setValue}
      />
    </FormCard>
  );
}
