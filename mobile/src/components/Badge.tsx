import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const backgroundClasses = {
  muted: 'bg-inset',
  primary: 'bg-primary-tint',
  accent: 'bg-accent-tint',
  success: 'bg-success-tint',
  danger: 'bg-danger-tint',
  warning: 'bg-warning-tint',
};

export type BadgeTone = keyof typeof backgroundClasses;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = 'muted', icon, className }: BadgeProps): ReactElement {
  return (
    // The outer row keeps the pill as wide as its label inside a column that stretches its children.
    <View className={clsx('max-w-full flex-row', className)}>
      <View
        className={clsx(
          'shrink flex-row items-center gap-1 rounded-xl px-2.5 py-1',
          backgroundClasses[tone],
        )}
      >
        {icon && <Icon name={icon} size={13} tone={tone} />}
        <Text variant="footnote" weight="semibold" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
