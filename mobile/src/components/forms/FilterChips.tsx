import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../Icon';
import { ContentSizedScrollView } from '../layout/ContentSizedScrollView';
import { Text } from '../Text';
import { type ChoiceProps, getRadioProps } from './choice';

/** A line of chips inside padded content. It scrolls to the edges of the screen. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View className="-mx-4 -my-1">
      <ContentSizedScrollView horizontal>
        <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-4">
          {options.map((option) => {
            const isSelected = option.value === value;
            const tone = isSelected ? 'accent' : 'muted';
            return (
              <Pressable
                key={String(option.value)}
                {...getRadioProps(option, isSelected, onChange)}
                className="py-1 active:opacity-70"
              >
                <View
                  className={clsx(
                    'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5',
                    isSelected ? 'border-accent bg-accent-tint' : 'border-border bg-surface',
                  )}
                >
                  {option.icon && <Icon name={option.icon} size={15} tone={tone} />}
                  <Text variant="label" tone={tone}>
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
