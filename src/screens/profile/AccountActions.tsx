import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useDeleteAccount, useSignOut } from '../../api/auth';
import { showErrorToast, showToast } from '../../components/feedback/toast';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { useIsOnline } from '../../stores/connectivity';
import { useQueuedChanges } from '../../stores/saveQueue';
import { useTheme } from '../../styles/theme';

export function AccountActions({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const changeCount = useQueuedChanges((changes) => changes.length);
  const signOut = useSignOut();
  const deletion = useDeleteAccount(userId);
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deletion'>();

  function closeDialog() {
    setOpenDialog(undefined);
  }

  function closeProfile(message: string) {
    showToast({ message });
    if (navigation.isFocused()) navigation.goBack();
  }

  async function endSession() {
    await signOut.mutateAsync();
    closeProfile(t('profile.signedOut'));
  }

  async function deleteAccount() {
    try {
      await deletion.mutateAsync();
      closeProfile(t('profile.deletion.done'));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="log-out-outline"
          tone="neutral"
          title={t('profile.signOut')}
          disabled={signOut.isPending}
          trailing={signOut.isPending ? <ActivityIndicator color={colors.primary} /> : undefined}
          onPress={changeCount > 0 ? () => setOpenDialog('signOut') : endSession}
        />
        <Row
          icon="trash-outline"
          tone="error"
          title={t('profile.deletion.action')}
          disabled={!isOnline}
          onPress={() => setOpenDialog('deletion')}
        />
      </RowGroup>
      <ConfirmDialog
        visible={openDialog === 'signOut'}
        title={t('profile.unsent.title')}
        message={t('profile.unsent.message', { count: changeCount })}
        confirmLabel={t('profile.unsent.confirm')}
        onConfirm={endSession}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        destructive
        visible={openDialog === 'deletion'}
        title={t('profile.deletion.title')}
        message={t('profile.deletion.message')}
        confirmLabel={t('profile.deletion.confirm')}
        onConfirm={deleteAccount}
        onCancel={closeDialog}
      />
    </>
  );
}
