import Joi from 'joi';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useSendFeedback } from '../../api/feedback';
import type { FeedbackType } from '../../api/types';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { showToast } from '../../components/feedback/toast';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { FormError } from '../../components/form/FormError';
import { SelectField } from '../../components/form/SelectField';
import { EMAIL_INPUT_PROPS, TextField } from '../../components/form/TextField';
import { showServerErrors } from '../../components/form/serverErrors';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { Card } from '../../components/layout/Card';
import { Text } from '../../components/primitives/Text';
import { useIsOnline } from '../../stores/connectivity';
import { useSessionStore } from '../../stores/session';
import { emailSchema } from '../../utils/emailSchema';

const FEEDBACK_TYPES: FeedbackType[] = ['improvement', 'missing_venue'];
const MAX_MESSAGE_LENGTH = 2000;
const MAX_VENUE_NAME_LENGTH = 120;

interface FeedbackValues {
  type: FeedbackType;
  message: string;
  venueName: string;
  replyEmail: string;
}

const EMPTY_VALUES: FeedbackValues = {
  type: 'improvement',
  message: '',
  venueName: '',
  replyEmail: '',
};

const schema = Joi.object<FeedbackValues>({
  type: Joi.string().valid(...FEEDBACK_TYPES),
  message: Joi.string().trim().max(MAX_MESSAGE_LENGTH).required(),
  venueName: Joi.string().trim().max(MAX_VENUE_NAME_LENGTH).allow(''),
  replyEmail: emailSchema.allow(''),
});

/** `missingVenueName` starts the form as a report of that venue. */
export function FeedbackForm({ missingVenueName }: { missingVenueName?: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const memberEmail = useSessionStore((state) => state.user?.email);
  const { mutateAsync: sendFeedback } = useSendFeedback();
  const form = useValidatedForm<FeedbackValues>(schema, {
    ...EMPTY_VALUES,
    ...(missingVenueName && { type: 'missing_venue', venueName: missingVenueName }),
  });
  const { control, formState } = form;
  const { dirtyFields } = formState;

  async function submitFeedback({ type, message, venueName, replyEmail }: FeedbackValues) {
    // A blur that followed the reset would validate the emptied field.
    Keyboard.dismiss();
    try {
      await sendFeedback({
        type,
        message,
        venueName: venueName || undefined,
        replyEmail: replyEmail || undefined,
      });
      form.reset(EMPTY_VALUES);
      showToast({ message: t('about.feedback.sent') });
    } catch (error) {
      showServerErrors(form, error);
    }
  }

  return (
    <Card>
      <Text color="textSecondary">{t('about.feedback.intro')}</Text>
      <SelectField
        control={control}
        name="type"
        label={t('about.feedback.type')}
        options={FEEDBACK_TYPES.map((value) => ({
          value,
          label: t(`about.feedback.types.${value}`),
        }))}
      />
      <TextField
        optional
        control={control}
        name="venueName"
        label={t('about.feedback.venueName')}
        autoCapitalize="words"
      />
      <TextField
        multiline
        control={control}
        name="message"
        label={t('about.feedback.message')}
        hint={memberEmail && t('about.feedback.memberReply', { email: memberEmail })}
      />
      {!memberEmail && (
        <TextField
          optional
          control={control}
          name="replyEmail"
          label={t('about.feedback.replyEmail')}
          hint={t('about.feedback.replyEmailHint')}
          {...EMAIL_INPUT_PROPS}
        />
      )}
      {isOnline ? (
        <FormError control={control} />
      ) : (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('about.feedback.offline')} />
      )}
      <Button
        icon="paper-plane-outline"
        label={t('about.feedback.send')}
        disabled={!isOnline}
        onPress={form.handleSubmit(submitFeedback)}
      />
      <DiscardGuard enabled={Boolean(dirtyFields.message || dirtyFields.venueName)} />
    </Card>
  );
}
