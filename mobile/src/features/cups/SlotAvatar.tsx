import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PlayerReference } from '@/api';
import { Avatar, Icon, type Medal } from '@/components';

interface SlotAvatarProps {
  player: PlayerReference | undefined;
  size: number;
  medal?: Medal;
}

/** The avatar of `player`, or a dashed circle while the player is not known. */
export function SlotAvatar({ player, size, medal }: SlotAvatarProps): ReactElement {
  if (player) return <Avatar name={player.displayName} size={size} medal={medal} />;
  return (
    <View
      className="items-center justify-center rounded-full border border-dashed border-border-strong"
      style={{ width: size, height: size }}
    >
      <Icon name="help" size={size / 2} tone="muted" />
    </View>
  );
}
