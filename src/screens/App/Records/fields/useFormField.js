import { useField } from 'formik';
import { useTranslation } from 'react-i18next';

/**
 * Returns the field `name` of the enclosing RecordForm. `error` is set from the first attempt to save,
 * and is translated with `errorParameters`.
 */
export function useFormField(name, errorParameters) {
  const { t } = useTranslation('records');
  const [{ value }, { touched, error }, { setValue }] = useField(name);
  return { value, setValue, error: touched && error ? t(`validation.${error}`, errorParameters) : undefined };
}
