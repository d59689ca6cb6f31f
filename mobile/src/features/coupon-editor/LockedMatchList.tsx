import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard, SectionHeader } from '@/components';

import { MatchRow } from './MatchRow';
import type { Fixture } from './types';

export function LockedMatchList({ matches }: { matches: Fixture[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <SectionHeader title={t('common.matches', { count: matches.length })} />
      <ListCard>
        {matches.map((match, index) => (
          <MatchRow key={index} match={match} order={index + 1} />
        ))}
      </ListCard>
    </View>
  );
}
