import { useTranslation } from 'react-i18next';

import { FormCard } from '@components/molecules/FormCard';
import { TextField } from '@components/molecules/TextField';
import { MAX_NOTE_LENGTH } from '@domain/notes';

import { useFormField } from './useFormField';

/** A record's free text: by default its optional `note`. */
export function NoteField({ name = 'note', label, placeholder, isRequired = false }) {
  const { t } = useTranslation('records');
  const { value, setValue, error } = useFormField(name, { max: MAX_NOTE_LENGTH });
  const title = label ?? t('note');
  return (
    <FormCard title={title} hint={isRequired ? undefined : t('common:optional')}>
      <TextField
        multiline
        label={title}
        placeholder={placeholder ?? t('notePlaceholder')}
        value={value}
        error={error}
        onChangeText={setValue}
      />
    </FormCard>
  );
}
