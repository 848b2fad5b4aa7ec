import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useProfileRefresh } from '../../api/profile';
import type { User } from '../../api/types';
import { EmptyState } from '../../components/feedback/EmptyState';
import { AppBar } from '../../components/layout/AppBar';
import { Screen } from '../../components/layout/Screen';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { useSessionStore } from '../../stores/session';

import { AccountActions } from './AccountActions';
import { EmailSettings } from './EmailSettings';
import { IdentityCard } from './IdentityCard';

function MemberProfile({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useProfileRefresh(user.id);
  return (
    <>
      <IdentityCard user={user} />
      {user.isEditor && (
        <RowGroup>
          <Row
            icon="albums-outline"
            tone="gallery"
            title={t('profile.editorArea')}
            subtitle={t('profile.editorAreaNote')}
            onPress={() => navigation.navigate('EditorHome')}
          />
        </RowGroup>
      )}
      <SectionHeader title={t('profile.emails')} />
      <EmailSettings user={user} />
      <SectionHeader title={t('profile.account')} />
      <AccountActions userId={user.id} />
    </>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSessionStore((state) => state.user);
  return (
    <Screen header={<AppBar title={t('profile.title')} />} offlineNote={t('profile.offlineNote')}>
      <ScrollPage>
        {user ? (
          <MemberProfile user={user} />
        ) : (
          <EmptyState
            icon="person-outline"
            title={t('profile.guest.title')}
            message={t('profile.guest.message')}
            action={{ label: t('auth.signIn'), onPress: () => navigation.navigate('SignIn') }}
          />
        )}
      </ScrollPage>
    </Screen>
  );
}
