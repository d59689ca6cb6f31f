import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
}

/** Fills the free space with what is missing and what to do: no data, a failed read or no access. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-6">
      <View className="mb-2 h-[88px] w-[88px] items-center justify-center rounded-full bg-inset">
        <Icon name={icon} size={42} tone="muted" />
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" className="max-w-72 text-center">
          {message}
        </Text>
      )}
      {action && <Button className="mt-4 min-w-44" {...action} />}
    </View>
  );
}
