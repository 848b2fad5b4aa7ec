import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../overlays/ConfirmDialog';

/** While `enabled`, asks before the screen is left by a button, a gesture or Android's back. */
export function DiscardGuard({ enabled }: { enabled: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(enabled, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      destructive
      visible={blockedAction !== undefined}
      title={t('common.form.discardTitle')}
      message={t('common.form.discardMessage')}
      confirmLabel={t('common.form.discard')}
      cancelLabel={t('common.form.keepEditing')}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
