import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useServices } from '../../../services/ServicesContext';

const TICK_INTERVAL_MS = 250;

function getSecondsBetween(startTime, endTime) {
  return Math.max(0, Math.ceil((endTime - startTime) / 1000));
}

function formatCountdown(secondCount) {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

/** Counts down to `resendAt`, and then offers a new code. */
export function ResendButton({ resendAt, isBusy, onPress }) {
  const { t } = useTranslation();
  const { getTime } = useServices();
  const [secondCount, setSecondCount] = useState(() => getSecondsBetween(getTime(), resendAt));

  // Each tick reads the clock, because timers pause while the user is in their mail app.
  useEffect(() => {
    const timer = setInterval(() => setSecondCount(getSecondsBetween(getTime(), resendAt)), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getTime, resendAt]);

  if (secondCount === 0) {
    return <Button variant="link" label={t('account.code.resend')} isBusy={isBusy} onPress={onPress} />;
  }
  return (
    <AppText variant="caption" color="textSecondary" style={styles.countdown}>
      {t('account.code.resendIn', { time: formatCountdown(secondCount) })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: 13, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
