import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DisplayNameForm } from '../../components/account/DisplayNameForm';
import { Button } from '../../components/controls/Button';
import { showToast } from '../../components/feedback/toast';
import { AppBar } from '../../components/layout/AppBar';
import { Screen } from '../../components/layout/Screen';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { settlePendingAction, usePendingActionStore } from '../../stores/pendingAction';
import { useSessionStore } from '../../stores/session';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { MemberBenefits } from './MemberBenefits';
import { PendingActionCard } from './PendingActionCard';
import { StepHeader } from './StepHeader';
import { useChallengeStore } from './challenge';

function CredentialSteps() {
  const { t } = useTranslation();
  const pendingAction = usePendingActionStore((state) => state.action);
  const challenge = useChallengeStore((state) => state.challenge);
  const [isCodeSent, setIsCodeSent] = useState(false);
  return (
    <>
      {challenge && isCodeSent ? (
        <CodeStep {...challenge} />
      ) : (
        <EmailStep onCodeSent={() => setIsCodeSent(true)} />
      )}
      <PendingActionCard />
      {!pendingAction && !isCodeSent && <MemberBenefits />}
      {isCodeSent && (
        <Button
          variant="text"
          label={t('auth.code.changeEmail')}
          onPress={() => setIsCodeSent(false)}
        />
      )}
    </>
  );
}

function NameStep() {
  const { t } = useTranslation();
  return (
    <>
      <StepHeader
        icon="happy-outline"
        title={t('auth.name.title')}
        message={t('auth.name.message')}
      />
      <DisplayNameForm initialName="" submitLabel={t('auth.name.submit')} />
      <PendingActionCard />
    </>
  );
}

/** Asks for an email, its code and a new member's name, then returns to the previous screen. */
export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSessionStore((state) => state.user);
  const signedInEmail = user?.displayName ? user.email : undefined;

  // Only while focused: a one-time link signs in from a screen above this one.
  useFocusEffect(
    useCallback(() => {
      if (!signedInEmail) return;
      showToast({ message: t('auth.signedIn', { email: signedInEmail }) });
      navigation.goBack();
    }, [signedInEmail, navigation, t]),
  );

  useEffect(() => {
    if (user) useChallengeStore.setState({ challenge: undefined });
  }, [user]);

  // The cleanup covers every way of leaving: success, Back, a gesture or Android's back button.
  useEffect(() => settlePendingAction, []);

  return (
    <Screen header={<AppBar title={t('auth.signIn')} />} offlineNote={t('auth.offlineNote')}>
      <ScrollPage>
        {!user && <CredentialSteps />}
        {user && !user.displayName && <NameStep />}
      </ScrollPage>
    </Screen>
  );
}
