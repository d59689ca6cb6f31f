import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import type { Tone } from '../tones';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Short muted text at the right, such as a count. */
  value?: string | number;
  trailing?: ReactNode;
  tone?: Tone;
  /** Marks the user's own row or the current choice. */
  highlighted?: boolean;
  onPress?: () => void;
  /** False for a row that acts in place instead of opening something. */
  chevron?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  tone = 'default',
  highlighted = false,
  onPress,
  chevron = onPress !== undefined,
  disabled = false,
}: ListRowProps): ReactElement {
  const titleTone = disabled ? 'muted' : tone;
  const classes = clsx(
    'min-h-[52px] flex-row items-center gap-3 px-4 py-2.5',
    highlighted ? 'bg-accent-tint' : 'bg-surface',
  );
  const content = (
    <>
      {icon && <Icon name={icon} size={22} tone={titleTone} />}
      {leading}
      <View className="flex-1">
        <Text variant="bodyStrong" tone={titleTone}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="caption" tone="muted" numberOfLines={1} className="max-w-[50%]">
          {value}
        </Text>
      )}
      {trailing}
      {chevron && <Icon name="chevron-forward" size={16} tone="muted" />}
    </>
  );
  if (!onPress) return <View className={classes}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(classes, 'active:bg-inset')}
    >
      {content}
    </Pressable>
  );
}
