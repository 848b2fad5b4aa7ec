import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Text } from '../../components/primitives/Text';
import { useServices } from '../../services/ServicesContext';
import { sizes } from '../../styles/theme';

const TICK_INTERVAL_MS = 1000;

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

interface ResendButtonProps {
  /** Epoch milliseconds. */
  resendAt: number;
  disabled: boolean;
  onPress: () => Promise<void>;
}

/** Counts down to `resendAt`, then offers a new code. */
export function ResendButton({ resendAt, disabled, onPress }: ResendButtonProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now().getTime());

  // Each tick reads the clock, because timers stop while the member is in their mail app.
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now().getTime()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  const remainingSeconds = Math.ceil((resendAt - now) / 1000);
  if (remainingSeconds <= 0) {
    return (
      <Button variant="text" label={t('auth.code.resend')} disabled={disabled} onPress={onPress} />
    );
  }
  return (
    <View style={styles.countdown}>
      <Text variant="meta" color="textSecondary" centered>
        {t('auth.code.resendIn', { time: formatCountdown(remainingSeconds) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
