import type { ReactElement } from 'react';
import { View } from 'react-native';

import { avatarColors, useActiveColorScheme, useColors } from '@/theme';
import { getInitials } from '@/utils/text';

import { Icon } from '../Icon';
import { Text } from '../Text';
import type { Medal } from './medals';

const MIN_FONT_SIZE = 11;

interface AvatarProps {
  /** Null for a deleted account. */
  name: string | null;
  /** Diameter in points. A medal's ring adds 8. */
  size?: number;
  medal?: Medal;
}

function hashText(text: string): number {
  return Array.from(text).reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 65521,
    0,
  );
}

/** Initials on a colour derived from the name, so that it is the same on every screen and phone. */
export function Avatar({ name, size = 32, medal }: AvatarProps): ReactElement {
  const colors = useColors();
  const palette = avatarColors[useActiveColorScheme()];
  const nameColors = name === null ? undefined : palette[hashText(name) % palette.length];
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size * 0.36));
  return (
    <View
      aria-hidden
      // On Android, a flattened view that later gets a border loses its border radius.
      collapsable={false}
      className="rounded-full"
      style={medal && { borderColor: colors[medal], borderWidth: 2, padding: 2 }}
    >
      <View
        className="items-center justify-center rounded-full"
        style={{
          width: size,
          height: size,
          backgroundColor: nameColors?.background ?? colors.inset,
        }}
      >
        {name === null ? (
          <Icon name="person" size={size / 2} tone="muted" />
        ) : (
          <Text
            weight="bold"
            allowFontScaling={false}
            style={{ color: nameColors?.foreground, fontSize, lineHeight: fontSize + 4 }}
          >
            {getInitials(name)}
          </Text>
        )}
      </View>
    </View>
  );
}
