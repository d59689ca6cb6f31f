import { formatPlayerName } from '@/features/players/labels';
import type { ComponentProps, ReactElement } from 'react';

import { Avatar, ListRow, Text } from '@/components';

import type { CupPlayer } from '../types';

interface SeedRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'subtitle' | 'value' | 'trailing'
> {
  player: CupPlayer;
  seed: number;
  isMe: boolean;
}

export function SeedRow({ player, seed, isMe, ...rowProps }: SeedRowProps): ReactElement {
  return (
    <ListRow
      title={formatPlayerName(player, { isOwn: isMe })}
      highlighted={isMe}
      leading={
        <>
          <Text tabular variant="label" tone="muted" className="min-w-5 text-center">
            {seed}
          </Text>
          <Avatar name={player.displayName} />
        </>
      }
      {...rowProps}
    />
  );
}
