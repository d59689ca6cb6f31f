import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, Card, Icon, ListRow, ProgressBar, Text } from '@/components';
import { joinLabels } from '@/utils/labels';

import { CouponBadge } from '../CouponBadge';
import { formatCupStage } from '../labels';
import { openCup } from '../navigation';
import { Trophy } from '../Trophy';
import type { CupSummary } from '../types';
import { describeOwnProgress } from './describeOwnProgress';

export function CupCard({ cup }: { cup: CupSummary }): ReactElement {
  const { t } = useTranslation();
  const { opponent, ...progress } = describeOwnProgress(cup);
  return (
    <Card padded={false} onPress={() => openCup(cup.id)}>
      <View className="gap-3 border-b border-border p-4">
        <View className="flex-row items-center gap-3">
          {cup.champion ? (
            <Avatar name={cup.champion.displayName} size={48} medal="gold" />
          ) : (
            <View className="h-14 w-14 items-center justify-center rounded-2xl bg-inset">
              <Trophy size={30} />
            </View>
          )}
          <View className="flex-1">
            <Text variant="overline" numberOfLines={2}>
              {joinLabels([t(`cups.status.${cup.status}`), cup.category.name])}
            </Text>
            <Text variant="title" numberOfLines={2}>
              {cup.name}
            </Text>
            <Text variant="caption" tone="muted">
              {formatCupStage(cup)}
            </Text>
          </View>
          <Icon name="chevron-forward" size={16} tone="muted" />
        </View>
        {cup.currentRound && (
          <>
            <ProgressBar
              segmented
              label={t('cups.playedRounds')}
              value={cup.currentRound.round - 1}
              max={cup.roundKinds.length}
            />
            <CouponBadge coupon={cup.currentRound.coupon} />
          </>
        )}
        {cup.setupReason === 'too_few_members' && (
          <Badge
            tone="warning"
            icon="people-outline"
            label={t('cups.notices.tooFewMembersTitle', { count: cup.missingMemberCount })}
          />
        )}
      </View>
      <ListRow
        {...progress}
        highlighted={progress.tone === 'accent'}
        leading={opponent && <Avatar name={opponent.displayName} />}
      />
    </Card>
  );
}
