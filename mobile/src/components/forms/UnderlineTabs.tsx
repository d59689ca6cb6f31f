import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ContentSizedScrollView } from '../layout/ContentSizedScrollView';
import { useIsNarrowScreen } from '../layout/useIsNarrowScreen';
import { Text } from '../Text';
import type { ChoiceProps } from './choice';

/** Switches between the sections of one screen. It spans the screen, under the header. */
export function UnderlineTabs<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const textVariant = useIsNarrowScreen() ? 'label' : 'bodyStrong';

  return (
    <View className="border-b border-border">
      <ContentSizedScrollView horizontal contentContainerClassName="grow">
        <View role="tablist" aria-label={label} className="grow flex-row px-1">
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Pressable
                key={String(option.value)}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                className="grow items-center active:opacity-70"
              >
                <View
                  className={clsx(
                    'min-h-11 justify-center border-b-2 px-1',
                    isSelected ? 'border-primary' : 'border-background',
                  )}
                >
                  <Text variant={textVariant} tone={isSelected ? 'primary' : 'muted'}>
                    {option.label}
                  </Text>
                </View>
              </Pressable>
            );
          })}
        </View>
      </ContentSizedScrollView>
    </View>
  );
}
