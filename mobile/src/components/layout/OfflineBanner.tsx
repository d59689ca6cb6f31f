import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface OfflineBannerProps {
  message: string;
  icon?: IconName;
}

export function OfflineBanner({
  message,
  icon = 'cloud-offline-outline',
}: OfflineBannerProps): ReactElement {
  return (
    <View
      accessible
      role="status"
      className="flex-row items-center gap-2 bg-warning-tint px-4 py-2"
    >
      <Icon name={icon} size={17} tone="warning" />
      <Text variant="label" tone="warning" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
