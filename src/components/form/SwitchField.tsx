import { useController, type FieldValues } from 'react-hook-form';

import { SwitchRow } from '../rows/SwitchRow';

import type { FormFieldProps } from './Field';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: Omit<FormFieldProps<Values>, 'optional'>) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow title={label} subtitle={hint} value={field.value} onValueChange={field.onChange} />
  );
}
