import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Animated, View } from 'react-native';

import type { Coupon } from '@/api';
import { Text } from '@/components';
import { formatShortDate } from '@/utils/dates';

import { MatchAbbreviation } from '../MatchAbbreviation';
import { ResultSign } from '../ResultSign';
import { GridLine, MATCH_CELL_WIDTH } from './GridLine';

interface GridHeaderProps {
  coupon: Coupon;
  scrollX: Animated.Value;
}

export function GridHeader({ coupon, scrollX }: GridHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <GridLine
        scrollX={scrollX}
        backgroundClass="bg-surface"
        pinnedCell={
          <View className="flex-1">
            <Text variant="micro" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {coupon.category.name}
            </Text>
            <Text variant="micro" tone="muted" maxFontSizeMultiplier={1.2}>
              {formatShortDate(coupon.deadline)}
            </Text>
          </View>
        }
        trailingCell={
          <Text variant="micro" weight="semibold" tone="muted" maxFontSizeMultiplier={1.2}>
            {t('archive.grid.received')}
          </Text>
        }
      >
        {coupon.matches.map((match) => (
          <View key={match.id} style={{ width: MATCH_CELL_WIDTH }}>
            <MatchAbbreviation match={match} />
          </View>
        ))}
      </GridLine>
      <GridLine
        scrollX={scrollX}
        backgroundClass="bg-inset"
        pinnedCell={<Text variant="overline">{t('archive.grid.results')}</Text>}
      >
        {coupon.matches.map((match) => (
          <View key={match.id} style={{ width: MATCH_CELL_WIDTH }}>
            <ResultSign match={match} />
          </View>
        ))}
      </GridLine>
    </>
  );
}
