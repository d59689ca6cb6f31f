import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from '../Button';
import { Text } from '../Text';

interface SectionHeaderProps {
  title: string;
  action?: ButtonAction;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    // The negative margins absorb the height of the action's touch target.
    <View className={action ? '-mb-3 -mt-1 flex-row items-center gap-3' : '-mb-1 mt-2 flex-row'}>
      <Text role="heading" variant="overline" className="flex-1">
        {title}
      </Text>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}
