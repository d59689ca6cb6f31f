import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, Text } from '@/components';
import { useCurrentLeague } from '@/features/shell';
import { formatPlayerName } from '@/utils/labels';
import { openCouponTab } from '@/utils/navigation';
import { formatList } from '@/utils/text';

import type { CouponSummary, SubmissionProgress } from '../queries';
import { MissingPlayersSheet } from './MissingPlayersSheet';
import { ReminderButton } from './ReminderButton';

const MAX_NAME_COUNT = 5;

function NobodyMissing(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="checkmark-circle" size={16} tone="success" />
      <Text variant="caption" tone="muted" className="flex-1">
        {t('organizer.openCoupon.complete')}
      </Text>
    </View>
  );
}

function OnlySelfMissing({ couponId }: { couponId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="caption" tone="muted">
        {t('organizer.missing.onlyYou')}
      </Text>
      <Button
        variant="secondary"
        icon="football-outline"
        label={t('organizer.missing.fillIn')}
        onPress={() => openCouponTab(couponId)}
      />
    </>
  );
}

interface OthersMissingProps {
  coupon: CouponSummary;
  names: string[];
  isSelfMissing: boolean;
}

function OthersMissing({ coupon, names, isSelfMissing }: OthersMissingProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const count = names.length;
  const areNamesListed = count <= MAX_NAME_COUNT;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Text variant="caption" tone="muted" className="flex-1">
          {areNamesListed
            ? t('organizer.missing.names', { count, names: formatList(names) })
            : t('organizer.missing.count', { count })}
          {isSelfMissing && ` ${t('organizer.missing.alsoYou')}`}
        </Text>
        {!areNamesListed && (
          <Button
            variant="link"
            label={t('organizer.missing.showAll')}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </View>
      <ReminderButton variant="secondary" coupon={coupon} names={names} />
      <MissingPlayersSheet
        visible={isSheetVisible}
        coupon={coupon}
        names={names}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function MissingPlayers({ progress }: { progress: SubmissionProgress }): ReactElement {
  const ownPlayerId = useCurrentLeague().playerId;
  const { coupon, missingPlayers } = progress;
  const names = missingPlayers
    .filter(({ playerId }) => playerId !== ownPlayerId)
    .map((player) => formatPlayerName(player));

  if (missingPlayers.length === 0) return <NobodyMissing />;
  if (names.length === 0) return <OnlySelfMissing couponId={coupon.id} />;
  return (
    <OthersMissing
      coupon={coupon}
      names={names}
      isSelfMissing={names.length < missingPlayers.length}
    />
  );
}
