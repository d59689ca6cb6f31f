import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';

const appearances = {
  info: {
    classes: 'border-border bg-surface',
    textTone: 'muted',
    icon: 'information-circle-outline',
  },
  success: {
    classes: 'border-success-tint bg-success-tint',
    textTone: 'success',
    icon: 'checkmark-circle-outline',
  },
  warning: {
    classes: 'border-warning-tint bg-warning-tint',
    textTone: 'warning',
    icon: 'warning-outline',
  },
  danger: {
    classes: 'border-danger-tint bg-danger-tint',
    textTone: 'danger',
    icon: 'alert-circle-outline',
  },
} satisfies Record<string, { classes: string; textTone: Tone; icon: IconName }>;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof appearances;
  icon?: IconName;
  action?: ButtonAction;
}

export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps): ReactElement {
  const appearance = appearances[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : undefined);
  return (
    <View
      role={isError ? 'alert' : undefined}
      className={clsx('flex-row gap-3 rounded-2xl border px-4 py-3', appearance.classes)}
    >
      <Icon name={icon ?? appearance.icon} size={18} tone={appearance.textTone} />
      <View className="flex-1 gap-0.5">
        {title !== undefined && (
          <Text variant="label" tone={tone === 'info' ? 'default' : appearance.textTone}>
            {title}
          </Text>
        )}
        <Text variant="caption" tone={appearance.textTone}>
          {message}
        </Text>
        {action && <Button variant="link" className="-mb-2 self-start" {...action} />}
      </View>
    </View>
  );
}
