import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { OfflineTextContext } from '../../../components/feedback/ErrorState';
import { AppBar } from '../../../components/layout/AppBar';
import { Screen } from '../../../components/layout/Screen';
import { ScrollPage } from '../../../components/layout/ScrollPage';
import { useSessionStore } from '../../../stores/session';

function SignedOutScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The toast for a 401 would repeat this screen and cover its button.
  useEffect(() => Toast.hide(), []);
  return (
    <Screen header={<AppBar title={t('editor.home.title')} />}>
      <ScrollPage>
        <EmptyState
          icon="key-outline"
          title={t('editor.signedOut.title')}
          message={t('editor.signedOut.message')}
          action={{ label: t('auth.signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      </ScrollPage>
    </Screen>
  );
}

/**
 * Binds an editor's screen to the account that opened it. After a 401 the screen is hidden, with its
 * input, until that account signs in again. Signing in to another account closes the Editor area.
 */
export function EditorSession({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useSessionStore((state) => state.user?.id);
  const [initialUserId] = useState(userId);
  const isOtherAccount = userId !== undefined && userId !== initialUserId;

  useFocusEffect(
    useCallback(() => {
      if (isOtherAccount) navigation.dispatch(StackActions.popToTop());
    }, [isOtherAccount, navigation]),
  );

  if (isOtherAccount) return null;
  return (
    <OfflineTextContext value={t('editor.offline', { returnObjects: true })}>
      <View style={userId ? styles.visible : styles.hidden}>{children}</View>
      {!userId && <SignedOutScreen />}
    </OfflineTextContext>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
