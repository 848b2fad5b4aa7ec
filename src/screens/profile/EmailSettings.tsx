import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOptimisticProfile, useUpdateProfile, type ProfileUpdate } from '../../api/profile';
import type { User } from '../../api/types';
import { showErrorToast } from '../../components/feedback/toast';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { ReminderSheet } from '../../components/saving/ReminderSheet';
import { useIsOnline } from '../../stores/connectivity';
import { joinDetails } from '../../utils/text';

export function EmailSettings({ user }: { user: User }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { defaultReminder, emailRemindersOn, endingSoonEmailsOn } = useOptimisticProfile(user);
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function changeSetting(update: ProfileUpdate) {
    updateProfile(update).catch(showErrorToast);
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="notifications-outline"
          title={t('profile.defaultReminder')}
          subtitle={joinDetails([
            t(`saved.choices.${defaultReminder}`),
            t(`saved.choiceDescriptions.${defaultReminder}`),
          ])}
          disabled={!isOnline}
          onPress={() => setIsSheetOpen(true)}
        />
        <SwitchRow
          icon="mail-outline"
          title={t('profile.reminderEmails')}
          subtitle={t('profile.reminderEmailsNote')}
          value={emailRemindersOn}
          disabled={!isOnline}
          onValueChange={(isOn) => changeSetting({ emailRemindersOn: isOn })}
        />
        <SwitchRow
          icon="hourglass-outline"
          title={t('profile.lastChance')}
          subtitle={t(
            emailRemindersOn ? 'profile.lastChanceNote' : 'profile.lastChanceNeedsEmails',
          )}
          value={endingSoonEmailsOn}
          disabled={!isOnline || !emailRemindersOn}
          onValueChange={(isOn) => changeSetting({ endingSoonEmailsOn: isOn })}
        />
      </RowGroup>
      <ReminderSheet
        visible={isSheetOpen}
        title={t('profile.defaultReminder')}
        message={t('profile.defaultReminderMessage')}
        value={defaultReminder}
        onSelect={(reminder) => changeSetting({ defaultReminder: reminder })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
