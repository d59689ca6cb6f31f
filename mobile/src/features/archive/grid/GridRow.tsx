import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Animated, Pressable } from 'react-native';

import type { Column, Match } from '@/api';
import { Icon, PickTile, Text } from '@/components';
import { formatReceipt } from '@/features/coupons/labels';
import { useCurrentLeague } from '@/features/shell';
import { formatShortDate, formatTime } from '@/utils/dates';
import { formatPlayerName, joinLabels } from '@/utils/labels';

import { GridLine } from './GridLine';

interface GridRowProps {
  column: Column;
  matches: Match[];
  scrollX: Animated.Value;
  onPress: (playerId: string) => void;
}

function PlayerCell({ column }: { column: Column }): ReactElement {
  const isRanked = column.rank !== null;
  return (
    <>
      {isRanked && (
        <Text tabular variant="micro" tone="muted" className="min-w-3.5 text-center">
          {column.rank}
        </Text>
      )}
      <Text
        variant="label"
        tone={column.displayName === null ? 'muted' : 'default'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        className="min-w-0 flex-1"
      >
        {formatPlayerName(column)}
      </Text>
      {column.carriedOver && <Icon name="repeat" size={14} tone="warning" />}
      {isRanked && (
        <Text tabular variant="label" weight="bold">
          {column.points}
        </Text>
      )}
    </>
  );
}

function SubmissionCell({ submittedAt }: Pick<Column, 'submittedAt'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Text
      tabular
      variant="micro"
      tone={submittedAt ? 'muted' : 'warning'}
      maxFontSizeMultiplier={1.2}
      className="text-right"
    >
      {submittedAt
        ? `${formatShortDate(submittedAt)}\n${formatTime(submittedAt)}`
        : t('archive.grid.carriedOver')}
    </Text>
  );
}

/** Memoized, because a screen of rows holds up to 300 tiles. */
export const GridRow = memo(function GridRow({
  column,
  matches,
  scrollX,
  onPress,
}: GridRowProps): ReactElement {
  const { t } = useTranslation();
  const isOwn = column.playerId === useCurrentLeague().playerId;
  const backgroundClass = isOwn ? 'bg-accent-tint' : 'bg-surface';
  const labelParts = [
    column.rank !== null && t('common.rank', { rank: column.rank }),
    formatPlayerName(column, { isOwn }),
    column.rank !== null && t('common.points', { count: column.points }),
    column.submittedAt ? formatReceipt(column.submittedAt) : t('common.carriedOver'),
  ];
  return (
    <Pressable
      role="button"
      aria-label={joinLabels(labelParts, ', ')}
      onPress={() => onPress(column.playerId)}
    >
      {({ pressed }) => (
        <GridLine
          scrollX={scrollX}
          backgroundClass={pressed ? 'bg-inset' : backgroundClass}
          pinnedCell={<PlayerCell column={column} />}
          trailingCell={<SubmissionCell submittedAt={column.submittedAt} />}
        >
          {matches.map((match, index) => (
            <PickTile key={match.id} pick={column.picks[index]} />
          ))}
        </GridLine>
      )}
    </Pressable>
  );
});
