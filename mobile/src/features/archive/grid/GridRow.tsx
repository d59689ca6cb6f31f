import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { Column, Match } from '@/api';
import { Icon, PickTile, Text } from '@/components';
import { formatReceipt } from '@/features/coupons/labels';
import { useCurrentLeague } from '@/features/shell';
import { i18n } from '@/i18n';
import { formatShortDate, formatTime } from '@/utils/dates';
import { formatPlayerName, joinLabels } from '@/utils/labels';
import { abbreviateLongName } from '@/utils/text';

import { type GridLayoutProps, GridLine } from './GridLine';

interface GridRowProps extends GridLayoutProps {
  column: Column;
  matches: Match[];
  onPress: (playerId: string) => void;
}

function PlayerCell({ column }: { column: Column }): ReactElement {
  const isRanked = column.rank !== null;
  return (
    <>
      {isRanked && (
        <Text dense tabular variant="micro" tone="muted" className="min-w-3.5 text-center">
          {column.rank}
        </Text>
      )}
      <Text
        variant="label"
        tone={column.displayName === null ? 'muted' : 'default'}
        numberOfLines={2}
        dense
        className="min-w-0 flex-1"
      >
        {abbreviateLongName(formatPlayerName(column))}
      </Text>
      {column.carriedOver && <Icon name="repeat" size={14} tone="warning" />}
      {isRanked && (
        <Text dense tabular variant="label" weight="bold">
          {column.points}
        </Text>
      )}
    </>
  );
}

function SubmissionCell({ submittedAt }: Pick<Column, 'submittedAt'>): ReactElement {
  return (
    <Text
      tabular
      variant="micro"
      tone={submittedAt ? 'muted' : 'warning'}
      dense
      className="text-right"
    >
      {submittedAt
        ? `${formatShortDate(submittedAt)}\n${formatTime(submittedAt)}`
        : i18n.t('archive.grid.carriedOver')}
    </Text>
  );
}

/** Memoized, because a screen of rows holds up to 300 tiles. */
export const GridRow = memo(function GridRow({
  column,
  matches,
  onPress,
  ...layoutProps
}: GridRowProps): ReactElement {
  const isOwn = column.playerId === useCurrentLeague().playerId;
  const backgroundClass = isOwn ? 'bg-accent-tint' : 'bg-surface';
  const labelParts = [
    column.rank !== null && i18n.t('common.rank', { rank: column.rank }),
    formatPlayerName(column, { isOwn }),
    column.rank !== null && i18n.t('common.points', { count: column.points }),
    column.submittedAt ? formatReceipt(column.submittedAt) : i18n.t('common.carriedOver'),
  ];
  return (
    <Pressable
      role="button"
      aria-label={joinLabels(labelParts, ', ')}
      onPress={() => onPress(column.playerId)}
    >
      {({ pressed }) => (
        <GridLine
          {...layoutProps}
          backgroundClass={pressed ? 'bg-inset' : backgroundClass}
          pinnedCell={<PlayerCell column={column} />}
          trailingCell={<SubmissionCell submittedAt={column.submittedAt} />}
        >
          {matches.map((match, index) => (
            <PickTile key={match.id} pick={column.picks[index]} className="flex-1" />
          ))}
        </GridLine>
      )}
    </Pressable>
  );
});
