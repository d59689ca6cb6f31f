import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, SkeletonList } from '@/components';
import { ShareImageSheet } from '@/features/sharing/ShareImageSheet';
import { QueryBoundary } from '@/features/shell';

import { useMatchdayQuery } from '../queries';
import { MatchdayBody } from './MatchdayBody';
import { MatchdayImage } from './MatchdayImage';

export function MatchdayScreen(): ReactElement {
  const { t } = useTranslation();
  const { couponId } = useLocalSearchParams<{ couponId: string }>();
  const query = useMatchdayQuery(couponId);
  const [isShareSheetVisible, setIsShareSheetVisible] = useState(false);
  const coupon = query.data?.coupon;
  const hasRanks = query.data?.columns.some((column) => column.rank !== null);
  const shareTitle = t('archive.share.title');
  const header = (
    <ScreenHeader
      title={
        coupon ? t('common.matchday', { matchday: coupon.matchday }) : t('archive.matchdayTitle')
      }
      fallbackHref="/archive"
      action={
        hasRanks
          ? {
              icon: 'share-outline',
              label: shareTitle,
              onPress: () => setIsShareSheetVisible(true),
            }
          : undefined
      }
    />
  );
  return (
    <Screen header={header}>
      <QueryBoundary query={query} skeleton={<SkeletonList withBanner rowCount={8} />}>
        {(matchday) => (
          <>
            <MatchdayBody matchday={matchday} onRefresh={query.refetch} />
            <ShareImageSheet
              visible={isShareSheetVisible}
              title={shareTitle}
              fileName={t('archive.share.fileName', { matchday: matchday.coupon.matchday })}
              onClose={() => setIsShareSheetVisible(false)}
            >
              <MatchdayImage matchday={matchday} />
            </ShareImageSheet>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
