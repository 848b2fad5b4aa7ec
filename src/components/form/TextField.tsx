import { useController, type FieldValues } from 'react-hook-form';

import { Field, type FormFieldProps } from './Field';
import { Input, type InputProps } from './Input';

/** The input props of an email address, for spreading into a `TextField`. */
export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const satisfies InputProps;

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  optional,
  ...inputProps
}: FormFieldProps<Values> & Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} optional={optional} error={error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        invalid={invalid}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </Field>
  );
}
