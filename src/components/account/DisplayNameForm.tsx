import Joi from 'joi';
import { useTranslation } from 'react-i18next';

import { useUpdateProfile } from '../../api/profile';
import { useIsOnline } from '../../stores/connectivity';
import { Button } from '../controls/Button';
import { DiscardGuard } from '../form/DiscardGuard';
import { FormError } from '../form/FormError';
import { TextField } from '../form/TextField';
import { showServerErrors } from '../form/serverErrors';
import { useValidatedForm } from '../form/useValidatedForm';
import { Card } from '../layout/Card';

const MAX_NAME_LENGTH = 40;

const schema = Joi.object<{ displayName: string }>({
  displayName: Joi.string().trim().max(MAX_NAME_LENGTH).required(),
});

interface DisplayNameFormProps {
  initialName: string;
  submitLabel: string;
  onSaved?: () => void;
}

export function DisplayNameForm({ initialName, submitLabel, onSaved }: DisplayNameFormProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const form = useValidatedForm(schema, { displayName: initialName });
  const { isDirty, isSubmitting } = form.formState;

  const submitName = form.handleSubmit(async (values) => {
    try {
      await updateProfile(values);
      onSaved?.();
    } catch (error) {
      showServerErrors(form, error);
    }
  });

  return (
    <Card>
      <TextField
        autoFocus
        control={form.control}
        name="displayName"
        label={t('profile.displayName')}
        hint={t('profile.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submitName()}
      />
      <FormError control={form.control} />
      <Button
        label={submitLabel}
        disabled={!isOnline}
        loading={isSubmitting}
        onPress={submitName}
      />
      <DiscardGuard enabled={isDirty && !isSubmitting} />
    </Card>
  );
}
