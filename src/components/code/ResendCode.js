import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components/ui';

const RESEND_DELAY_SECONDS = 30;

export function ResendCode({ isPending, onResend }) {
  const { t } = useTranslation();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    // Timers pause while the member reads their mail, so the count follows the clock.
    const deadline = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const intervalId = setInterval(
      () => setRemainingSeconds(Math.max(Math.round((deadline - Date.now()) / 1000), 0)),
      1000,
    );
    return () => clearInterval(intervalId);
  }, []);

  if (remainingSeconds === 0) {
    return (
      <Button
        label={t('auth.code.resend')}
        tone="plain"
        size="small"
        isPending={isPending}
        onPress={onResend}
      />
    );
  }
  return (
    <Text variant="caption" color="textMuted" className="py-3 text-center">
      {t('auth.code.resendIn', { seconds: String(remainingSeconds).padStart(2, '0') })}
    </Text>
  );
}
