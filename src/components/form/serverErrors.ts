import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { ApiError, getErrorMessage } from '../../api/errors';

/**
 * Shows a failed submission on `form`: each of the server's field errors beside the field of the
 * same name, and anything else in `FormError`. The next submission clears them.
 */
export function showServerErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
) {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
  const unmatchedMessages: string[] = [];
  for (const { field, message } of fieldErrors) {
    if (get(form.getValues(), field) === undefined) {
      unmatchedMessages.push(`${field}: ${message}`);
    } else {
      const sentence = message.charAt(0).toUpperCase() + message.slice(1);
      form.setError(field as FieldPath<Values>, { type: 'server', message: sentence });
    }
  }
  if (fieldErrors.length === 0 || unmatchedMessages.length > 0) {
    const message = [getErrorMessage(error), ...unmatchedMessages].join('\n');
    form.setError('root.server', { message });
  }
}
