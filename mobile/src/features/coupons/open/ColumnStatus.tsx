import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/api';
import {
  Button,
  Icon,
  type IconName,
  ProgressBar,
  Text,
  type Tone,
  useIsNarrowScreen,
} from '@/components';

import { formatReceipt } from '../labels';
import { useServerClock } from '../useServerClock';

interface StatusMessageProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

function StatusMessage({ icon, tone, title, detail }: StatusMessageProps): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3">
      <Icon name={icon} size={28} tone={tone} />
      <View className="flex-1">
        <Text variant="bodyStrong" tone={tone}>
          {title}
        </Text>
        <Text variant="footnote" tone="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

interface NotSubmittedStatusProps {
  pickCount: number;
  matchCount: number;
}

export function NotSubmittedStatus({
  pickCount,
  matchCount,
}: NotSubmittedStatusProps): ReactElement {
  const { t } = useTranslation();
  const missingCount = matchCount - pickCount;
  return (
    <View className="gap-1">
      <Text variant="caption" tone="muted">
        <Text variant="label">{t('coupons.progress.count', { pickCount, matchCount })}</Text>
        {' · '}
        {missingCount > 0
          ? t('coupons.progress.missing', { count: missingCount })
          : t('coupons.progress.complete')}
      </Text>
      <ProgressBar
        segmented
        value={pickCount}
        max={matchCount}
        label={t('coupons.progress.label')}
      />
      <Text variant="footnote" tone={missingCount > 0 ? 'muted' : 'warning'}>
        {t('coupons.status.notSubmitted')}
      </Text>
    </View>
  );
}

export function UnsentChangesStatus({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View className="items-start">
      <Text variant="label" tone="warning">
        {t('coupons.status.unsentChanges')}
      </Text>
      <Button
        variant="link"
        icon="arrow-undo-outline"
        label={t(isNarrowScreen ? 'common.actions.cancel' : 'coupons.status.discardChanges')}
        onPress={onDiscard}
        className="-my-2.5"
      />
    </View>
  );
}

export function QueuedStatus(): ReactElement {
  const { t } = useTranslation();
  const phase = useIsOnline() ? 'sending' : 'queued';
  return (
    <StatusMessage
      icon={phase === 'sending' ? 'cloud-upload-outline' : 'time-outline'}
      tone="warning"
      title={t(`coupons.status.${phase}`)}
      detail={t(`coupons.status.${phase}Detail`)}
    />
  );
}

export function ReceivedStatus({ submittedAt }: { submittedAt: string }): ReactElement {
  const { t } = useTranslation();
  // The text says "oggi" or "ieri", so it changes at midnight.
  const receipt = useServerClock(() => formatReceipt(submittedAt));
  return (
    <StatusMessage
      icon="checkmark-circle"
      tone="success"
      title={receipt}
      detail={t('coupons.status.receivedDetail')}
    />
  );
}
