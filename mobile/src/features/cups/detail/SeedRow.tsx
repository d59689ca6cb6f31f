import type { ComponentProps, ReactElement } from 'react';

import type { PlayerReference } from '@/api';
import { Avatar, ListRow, Text } from '@/components';
import { formatPlayerName } from '@/utils/labels';

interface SeedRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'subtitle' | 'value' | 'trailing'
> {
  player: PlayerReference;
  seed: number;
  isOwn: boolean;
}

export function SeedRow({ player, seed, isOwn, ...rowProps }: SeedRowProps): ReactElement {
  return (
    <ListRow
      title={formatPlayerName(player, { isOwn: isOwn })}
      highlighted={isOwn}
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
