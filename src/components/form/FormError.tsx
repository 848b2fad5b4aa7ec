import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Notice } from '../feedback/Notice';

/** Shows the failure from `showServerErrors` that belongs to no field. Put it by the submit button. */
export function FormError<Values extends FieldValues>({ control }: { control: Control<Values> }) {
  const message = useFormState({ control }).errors.root?.server?.message;
  return message ? <Notice tone="error" message={message} /> : null;
}
