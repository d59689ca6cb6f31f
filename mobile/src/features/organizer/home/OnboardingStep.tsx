import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Text } from '@/components';

interface OnboardingStepProps {
  stepNumber: number;
  title: string;
  message: string;
  isCurrent: boolean;
  children: ReactNode;
}

export function OnboardingStep({
  stepNumber,
  title,
  message,
  isCurrent,
  children,
}: OnboardingStepProps): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2.5">
        <View
          className={clsx(
            'h-7 w-7 items-center justify-center rounded-full',
            isCurrent ? 'bg-primary-tint' : 'bg-inset',
          )}
        >
          <Text variant="label" weight="bold" tone={isCurrent ? 'primary' : 'muted'}>
            {stepNumber}
          </Text>
        </View>
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
      </View>
      <Text tone="muted">{message}</Text>
      {children}
    </Card>
  );
}
