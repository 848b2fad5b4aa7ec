import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useVerifyCode } from '../../api/auth';
import { hasStatus } from '../../api/errors';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { showToast } from '../../components/feedback/toast';
import { Card } from '../../components/layout/Card';
import { useIsOnline } from '../../stores/connectivity';
import { spacing } from '../../styles/theme';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { StepHeader } from './StepHeader';
import { useStartChallenge, type Challenge } from './challenge';
import { getSignInErrorMessage } from './signInErrors';

export function CodeStep({ challengeId, email, resendAt }: Challenge) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const startChallenge = useStartChallenge();
  const verification = useVerifyCode();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function showVerificationError(error: unknown) {
    setErrorMessage(getSignInErrorMessage(error));
    // A code that the server never judged stays, ready for another try.
    if (hasStatus(error, 400)) setCode('');
  }

  function submitCode(enteredCode: string) {
    const isComplete = enteredCode.length === CODE_LENGTH;
    setErrorMessage(isComplete ? undefined : t('auth.code.incomplete'));
    if (isComplete) {
      verification.mutate({ challengeId, code: enteredCode }, { onError: showVerificationError });
    }
  }

  function changeCode(newCode: string) {
    if (newCode === code || verification.isPending) return;
    setCode(newCode);
    setErrorMessage(undefined);
    if (newCode.length === CODE_LENGTH && isOnline) submitCode(newCode);
  }

  async function resendCode() {
    setErrorMessage(undefined);
    try {
      await startChallenge(email);
      setCode('');
      showToast({ message: t('auth.code.resent') });
    } catch (error) {
      setErrorMessage(getSignInErrorMessage(error));
    }
  }

  return (
    <>
      <StepHeader
        icon="mail-open-outline"
        title={t('auth.code.title')}
        message={t('auth.code.message')}
        emphasis={email}
      />
      <Card style={styles.card}>
        <CodeInput value={code} invalid={errorMessage !== undefined} onChange={changeCode} />
        {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
        <Button
          label={t('auth.signIn')}
          disabled={!isOnline}
          loading={verification.isPending}
          onPress={() => submitCode(code)}
        />
        <ResendButton
          key={challengeId}
          resendAt={resendAt}
          disabled={!isOnline}
          onPress={resendCode}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.sm } });
