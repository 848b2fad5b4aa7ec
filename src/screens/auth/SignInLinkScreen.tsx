import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useVerifyLink } from '../../api/auth';
import { EmptyState, type EmptyStateAction } from '../../components/feedback/EmptyState';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { AppBar } from '../../components/layout/AppBar';
import { Screen } from '../../components/layout/Screen';
import { ScrollPage } from '../../components/layout/ScrollPage';
import type { ScreenProps } from '../../navigation/types';
import { useSessionStore } from '../../stores/session';

import { getLinkRefusalMessage, getSignInErrorMessage } from './signInErrors';

interface LinkFailureProps {
  error: unknown;
  /** Offered when the link can never work. */
  exitAction: EmptyStateAction;
  onRetry: () => void;
}

function LinkFailure({ error, exitAction, onRetry }: LinkFailureProps) {
  const { t } = useTranslation();
  const refusalMessage = getLinkRefusalMessage(error);
  const message = refusalMessage ?? getSignInErrorMessage(error);
  useAnnouncement(message);
  return refusalMessage ? (
    <EmptyState
      icon="unlink-outline"
      title={t('auth.link.refused')}
      message={message}
      action={exitAction}
    />
  ) : (
    <EmptyState
      icon="rainy-outline"
      title={t('auth.link.interrupted')}
      message={message}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

function LinkVerification({ token }: { token: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [initialUser] = useState(() => useSessionStore.getState().user);
  const { mutate, error, isIdle } = useVerifyLink();

  // Returns to the Sign in screen that requested the link, or replaces this screen with one.
  const openSignIn = useCallback(
    () => navigation.dispatch(StackActions.popTo('SignIn')),
    [navigation],
  );
  const verifyLink = useCallback(
    () => mutate(token, { onSuccess: openSignIn }),
    [mutate, token, openSignIn],
  );

  // Anyone can send a link, so it never replaces a member's session without their consent.
  useEffect(() => {
    if (!initialUser) verifyLink();
  }, [initialUser, verifyLink]);

  const stayAction = { label: t('auth.link.stay'), onPress: () => navigation.goBack() };
  if (error) {
    const exitAction = initialUser
      ? stayAction
      : { label: t('auth.link.requestCode'), onPress: openSignIn };
    return <LinkFailure error={error} exitAction={exitAction} onRetry={verifyLink} />;
  }
  if (initialUser && isIdle) {
    return (
      <EmptyState
        icon="person-outline"
        title={t('auth.link.signedInTitle')}
        message={t('auth.link.signedInMessage', { email: initialUser.email })}
        action={stayAction}
        secondaryAction={{ label: t('auth.link.use'), onPress: verifyLink }}
      />
    );
  }
  return (
    <EmptyState
      icon="key-outline"
      title={t('auth.link.verifying')}
      message={t('auth.link.verifyingMessage')}
    />
  );
}

/** Consumes the one-time link of a sign-in email. */
export function SignInLinkScreen({ route }: ScreenProps<'SignInLink'>) {
  const { t } = useTranslation();
  const { token } = route.params;
  return (
    <Screen header={<AppBar title={t('auth.signIn')} />}>
      <ScrollPage>
        <LinkVerification key={token} token={token} />
      </ScrollPage>
    </Screen>
  );
}
