import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '@/api';
import { Button, showToast, Text } from '@/components';

const RESEND_DELAY_MS = 60_000;
const TICK_INTERVAL_MS = 1000;

/** Counts down from mounting, when a code has just been sent, and then offers a new code. */
export function ResendCode({ onResend }: { onResend: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  // Timers stop while the user is in the mail app, so the countdown compares clock times.
  const [now, setNow] = useState(Date.now);
  const [sentAt, setSentAt] = useState(now);
  const [isSending, setIsSending] = useState(false);
  const remainingSeconds = Math.ceil((RESEND_DELAY_MS - Math.max(0, now - sentAt)) / 1000);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const interval = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isWaiting]);

  async function resendCode(): Promise<void> {
    setIsSending(true);
    try {
      await onResend();
      setSentAt(Date.now());
      showToast(t('auth.resend.sent'));
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
    setIsSending(false);
  }

  return (
    <View className="items-center pt-2">
      <Text variant="caption" tone="muted" className="text-center">
        {t('auth.resend.hint')}
      </Text>
      <Button
        variant="link"
        label={
          isWaiting
            ? t('auth.resend.countdown', { count: remainingSeconds })
            : t('auth.resend.submit')
        }
        disabled={isWaiting}
        loading={isSending}
        onPress={() => void resendCode()}
      />
    </View>
  );
}
