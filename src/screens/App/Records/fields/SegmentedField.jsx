import { FormCard } from '@components/molecules/FormCard';
import { SegmentedControl } from '@components/molecules/SegmentedControl';

import { useFormField } from './useFormField';

export function SegmentedField({ name, label, options, onChange }) {
  const { value, setValue } = useFormField(name);

  function handleChange(newValue) {
    onChange?.();
    setValue(newValue);
  }

  return (
    <FormCard title={label}>
      <SegmentedControl label={label} options={options} value={value} onChange={handleChange} />
    </FormCard>
  );
}
