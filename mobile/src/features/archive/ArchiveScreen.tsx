import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, EmptyState, Icon, type IconName, Screen, Text } from '@/components';
import { LeagueHeader } from '@/features/shell';

import { ArchiveBody } from './ArchiveBody';

interface LinkCardProps {
  icon: IconName;
  label: string;
  href: Href;
}

function LinkCard({ icon, label, href }: LinkCardProps): ReactElement {
  return (
    <Card
      padded={false}
      onPress={() => router.push(href)}
      className="min-h-12 grow flex-row items-center justify-center gap-2 px-3"
    >
      <Icon name={icon} size={18} tone="muted" />
      <Text variant="bodyStrong">{label}</Text>
    </Card>
  );
}

export function ArchiveScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<LeagueHeader title={t('common.tabs.archive')} />}>
      <ArchiveBody
        header={
          <View className="flex-row flex-wrap gap-2">
            <LinkCard
              icon="ribbon-outline"
              label={t('seasons.hallOfFame.title')}
              href="/hall-of-fame"
            />
            <LinkCard icon="time-outline" label={t('history.title')} href="/history" />
          </View>
        }
        emptyState={
          <EmptyState
            icon="albums-outline"
            title={t('archive.empty.title')}
            message={t('archive.empty.message')}
            action={{ label: t('archive.empty.action'), onPress: () => router.navigate('/coupon') }}
          />
        }
      />
    </Screen>
  );
}
