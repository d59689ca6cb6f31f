import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { Coupon } from '@/api';
import { IconButton, Text } from '@/components';
import { useCurrentLeague } from '@/features/shell';
import { useColors } from '@/theme';
import { formatShortDate } from '@/utils/dates';

import { MatchAbbreviation } from '../MatchAbbreviation';
import { ResultSign } from '../ResultSign';
import { type GridLayoutProps, GridLine } from './GridLine';

interface GridHeaderProps extends GridLayoutProps {
  coupon: Coupon;
  /** The list's own indicator is centred on the grid's full width, which can be off screen. */
  isRefreshing: boolean;
}

function ResultsCell({ couponId }: { couponId: string }): ReactElement {
  const { t } = useTranslation();
  const isOrganizer = useCurrentLeague().role === 'organizer';

  return (
    <View className="-mr-2.5 flex-1 flex-row items-center justify-between">
      <Text dense variant="overline">
        {t('archive.grid.results')}
      </Text>
      {isOrganizer && (
        <IconButton
          variant="plain"
          tone="primary"
          icon="create-outline"
          label={t('archive.grid.editResults')}
          onPress={() => router.push(`/organizer/results/${couponId}`)}
        />
      )}
    </View>
  );
}

export function GridHeader({
  coupon,
  isRefreshing,
  ...layoutProps
}: GridHeaderProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <>
      <GridLine
        {...layoutProps}
        backgroundClass="bg-surface"
        pinnedCell={
          <>
            <View className="flex-1">
              <Text dense variant="micro" weight="semibold" numberOfLines={1}>
                {coupon.category.name}
              </Text>
              <Text dense variant="micro" tone="muted">
                {formatShortDate(coupon.deadline)}
              </Text>
            </View>
            {isRefreshing && <ActivityIndicator aria-hidden size="small" color={colors.muted} />}
          </>
        }
        trailingCell={
          <Text dense variant="micro" weight="semibold" tone="muted">
            {t('archive.grid.received')}
          </Text>
        }
      >
        {coupon.matches.map((match) => (
          <View key={match.id} className="flex-1">
            <MatchAbbreviation match={match} />
          </View>
        ))}
      </GridLine>
      <GridLine
        {...layoutProps}
        backgroundClass="bg-inset"
        pinnedCell={<ResultsCell couponId={coupon.id} />}
      >
        {coupon.matches.map((match) => (
          <View key={match.id} className="flex-1">
            <ResultSign match={match} />
          </View>
        ))}
      </GridLine>
    </>
  );
}
