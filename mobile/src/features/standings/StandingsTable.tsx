import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BannerCard, CardSegment, Notice, Text, useScrollProps } from '@/components';
import { useSeasonNavigation } from '@/utils/useSeasonNavigation';

import { Podium } from './Podium';
import { PositionCard } from './PositionCard';
import type { Standings } from './queries';
import { StandingsTableRow } from './StandingsTableRow';

interface StandingsTableProps {
  standings: Standings;
  onRefresh: () => Promise<unknown>;
}

function RankedHeader({ standings }: { standings: Standings }): ReactElement {
  return (
    <View className="gap-3">
      {standings.position && <PositionCard position={standings.position} />}
      <CardSegment isFirst isLast={false}>
        <Podium rows={standings.rows} />
      </CardSegment>
    </View>
  );
}

function UnrankedHeader({ playerCount }: { playerCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="pb-3">
      <BannerCard>
        <Text variant="overline">{t('common.players', { count: playerCount })}</Text>
        <Text role="heading" variant="title">
          {t('standings.unranked.title')}
        </Text>
        <Text variant="caption" tone="muted">
          {t('standings.unranked.message')}
        </Text>
      </BannerCard>
    </View>
  );
}

function RankedFooter({ standings }: { standings: Standings }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3 pt-3">
      {standings.rows.some((row) => row.decidedByOnTimeCount) && (
        <Notice message={t('standings.tieBreak')} />
      )}
      <Text variant="caption" tone="muted" className="text-center">
        {t('standings.afterMatchdays', { count: standings.scoredCouponCount })}
      </Text>
    </View>
  );
}

export function StandingsTable({ standings, onRefresh }: StandingsTableProps): ReactElement {
  const scrollProps = useScrollProps(onRefresh);
  const { openPlayer } = useSeasonNavigation();
  const { rows } = standings;
  const isRanked = standings.scoredCouponCount > 0;
  return (
    <FlashList
      {...scrollProps}
      data={rows}
      keyExtractor={(row) => row.playerId}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        isRanked ? (
          <RankedHeader standings={standings} />
        ) : (
          <UnrankedHeader playerCount={rows.length} />
        )
      }
      ListFooterComponent={isRanked ? <RankedFooter standings={standings} /> : null}
      renderItem={({ item: row, index }) => (
        // In a ranked table the podium is the card's first segment.
        <CardSegment isFirst={index === 0 && !isRanked} isLast={index === rows.length - 1}>
          <StandingsTableRow
            row={row}
            isRanked={isRanked}
            onPress={() => openPlayer(row.playerId)}
          />
        </CardSegment>
      )}
    />
  );
}
