import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DisplayNameForm } from '../../components/account/DisplayNameForm';
import { showToast } from '../../components/feedback/toast';
import { AppBar } from '../../components/layout/AppBar';
import { Screen } from '../../components/layout/Screen';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { useSessionStore } from '../../stores/session';

export function DisplayNameScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const displayName = useSessionStore((state) => state.user?.displayName ?? '');

  function closeScreen() {
    showToast({ message: t('profile.nameSaved') });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      header={<AppBar title={t('profile.editName')} />}
      offlineNote={t('profile.offlineNote')}
    >
      <ScrollPage>
        <DisplayNameForm
          initialName={displayName}
          submitLabel={t('profile.saveName')}
          onSaved={closeScreen}
        />
      </ScrollPage>
    </Screen>
  );
}
