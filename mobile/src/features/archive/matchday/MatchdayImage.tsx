import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components';
import { ImageFrame } from '@/features/sharing/ImageFrame';
import { RankingExcerpt } from '@/features/sharing/RankingExcerpt';
import { formatDate } from '@/utils/dates';
import { joinLabels } from '@/utils/labels';

import { MatchAbbreviation } from '../MatchAbbreviation';
import type { Matchday } from '../queries';
import { ResultSign } from '../ResultSign';
import { BestOfDaySummary } from './BestOfDaySummary';
import { ProgressBanner } from './ProgressBanner';

export function MatchdayImage({ matchday }: { matchday: Matchday }): ReactElement {
  const { t } = useTranslation();
  const { coupon, columns } = matchday;
  return (
    <ImageFrame
      title={t('common.matchday', { matchday: coupon.matchday })}
      subtitle={joinLabels([coupon.category.name, formatDate(coupon.deadline)])}
    >
      <Card padded={false}>
        <BestOfDaySummary matchday={matchday} />
        <ProgressBanner coupon={coupon} />
        <RankingExcerpt rows={columns} />
      </Card>
      <Card padded={false} className="flex-row flex-wrap justify-center p-1">
        {coupon.matches.map((match) => (
          // Just under 20%, so that rounding cannot wrap the fifth match.
          <View key={match.id} className="w-[19.99%] gap-1 p-1.5">
            <MatchAbbreviation match={match} />
            <View className="rounded-lg bg-inset">
              <ResultSign match={match} />
            </View>
          </View>
        ))}
      </Card>
    </ImageFrame>
  );
}
