import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, type IconName, Text, type Tone } from '@/components';

interface EffectCardProps {
  title: string;
  icon: IconName;
  tone: Tone;
  items: string[];
}

function EffectCard({ title, icon, tone, items }: EffectCardProps): ReactElement {
  return (
    <Card className="gap-3">
      <Text role="heading" variant="overline">
        {title}
      </Text>
      {items.map((item) => (
        <View key={item} className="flex-row gap-2.5">
          <Icon name={icon} tone={tone} />
          <Text className="flex-1">{item}</Text>
        </View>
      ))}
    </Card>
  );
}

/** What a new season keeps and what it resets. */
export function SeasonEffects({ currentSeasonName }: { currentSeasonName: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <EffectCard
        title={t('seasons.create.kept.title')}
        icon="checkmark-circle"
        tone="success"
        items={[
          t('seasons.create.kept.members'),
          t('seasons.create.kept.teams'),
          t('seasons.create.kept.season', { name: currentSeasonName }),
        ]}
      />
      <EffectCard
        title={t('seasons.create.reset.title')}
        icon="refresh-circle"
        tone="warning"
        items={[
          t('seasons.create.reset.points'),
          t('seasons.create.reset.matchdays'),
          t('seasons.create.reset.carryOver'),
        ]}
      />
    </>
  );
}
