import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSessionStore } from '../../stores/session';
import { IconButton } from '../controls/IconButton';

import { AppBar } from './AppBar';

/** The app bar of the three tabs: a title with Search, Account and "i". */
export function TabAppBar({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useSessionStore((state) => state.user !== null);
  return (
    <AppBar
      title={title}
      showBack={false}
      actions={
        <>
          <IconButton
            variant="header"
            icon="search-outline"
            label={t('common.search')}
            onPress={() => navigation.navigate('Search')}
          />
          <IconButton
            variant="header"
            icon={isSignedIn ? 'person' : 'person-outline'}
            label={t('common.account')}
            onPress={() =>
              isSignedIn ? navigation.navigate('Profile') : navigation.navigate('SignIn')
            }
          />
          <IconButton
            variant="header"
            icon="information"
            label={t('common.about')}
            onPress={() => navigation.navigate('About')}
          />
        </>
      }
    />
  );
}
