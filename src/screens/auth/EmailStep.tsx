import Joi from 'joi';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { FormError } from '../../components/form/FormError';
import { EMAIL_INPUT_PROPS, TextField } from '../../components/form/TextField';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { Card } from '../../components/layout/Card';
import { useIsOnline } from '../../stores/connectivity';
import { emailSchema } from '../../utils/emailSchema';

import { StepHeader } from './StepHeader';
import { useChallengeStore, useStartChallenge } from './challenge';
import { getSignInErrorMessage, isAddressRefused } from './signInErrors';

const schema = Joi.object<{ email: string }>({ email: emailSchema.required() });

export function EmailStep({ onCodeSent }: { onCodeSent: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const startChallenge = useStartChallenge();
  const lastEmail = useChallengeStore((state) => state.challenge?.email);
  const form = useValidatedForm(schema, { email: lastEmail ?? '' });
  const { isSubmitting } = form.formState;

  const submitEmail = form.handleSubmit(async ({ email }) => {
    try {
      await startChallenge(email);
      onCodeSent();
    } catch (error) {
      const field = isAddressRefused(error) ? 'email' : 'root.server';
      form.setError(field, { message: getSignInErrorMessage(error) });
    }
  });

  return (
    <>
      <StepHeader
        icon="mail-outline"
        title={t('auth.email.title')}
        message={t('auth.email.message')}
      />
      <Card>
        <TextField
          {...EMAIL_INPUT_PROPS}
          control={form.control}
          name="email"
          label={t('auth.email.label')}
          placeholder={t('auth.email.placeholder')}
          enterKeyHint="send"
          onSubmitEditing={isOnline && !isSubmitting ? () => submitEmail() : undefined}
        />
        <FormError control={form.control} />
        <Button
          label={t('auth.email.submit')}
          disabled={!isOnline}
          loading={isSubmitting}
          onPress={submitEmail}
        />
      </Card>
    </>
  );
}
