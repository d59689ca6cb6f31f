import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, showToast, Text } from '@/components';

import { useShareInvite } from './useShareInvite';

interface InviteCodeProps {
  inviteCode: string;
  /** False where the caller draws a larger share button. */
  withShareButton?: boolean;
}

export function InviteCode({ inviteCode, withShareButton = true }: InviteCodeProps): ReactElement {
  const { t } = useTranslation();
  const shareInvite = useShareInvite(inviteCode);

  async function copyInviteCode(): Promise<void> {
    await setStringAsync(inviteCode);
    showToast(t('organizer.inviteCode.copied'));
  }

  return (
    <View className="flex-row items-center gap-2">
      <View accessible className="flex-1">
        <Text variant="overline">{t('organizer.inviteCode.label')}</Text>
        <Text variant="title" style={{ letterSpacing: 4 }}>
          {inviteCode}
        </Text>
      </View>
      <IconButton
        icon="copy-outline"
        label={t('organizer.inviteCode.copy')}
        onPress={() => void copyInviteCode()}
      />
      {withShareButton && (
        <IconButton
          icon="share-outline"
          label={t('organizer.inviteCode.share')}
          onPress={shareInvite}
        />
      )}
    </View>
  );
}
