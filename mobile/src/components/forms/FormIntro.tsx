import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface FormIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Opens a short form with what it is for. */
export function FormIntro({ icon, title, message }: FormIntroProps): ReactElement {
  return (
    <View className="items-center gap-2 pb-3 pt-2">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-[20px] bg-accent-tint">
        <Icon name={icon} size={30} tone="accent" />
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="w-full max-w-80 text-center">
        {message}
      </Text>
    </View>
  );
}
