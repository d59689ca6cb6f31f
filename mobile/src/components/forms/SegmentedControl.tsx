import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { type ChoiceProps, getRadioProps } from './choice';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-[14px] bg-inset p-0.5">
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'default' : 'muted';
        return (
          <Pressable
            key={String(option.value)}
            {...getRadioProps(option, isSelected, onChange)}
            className={clsx(
              'min-h-11 flex-1 flex-row items-center justify-center gap-1.5 rounded-xl border px-1 active:opacity-70',
              isSelected ? 'border-border-strong bg-raised' : 'border-inset bg-inset',
            )}
          >
            {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
            <Text variant="label" tone={tone} className="shrink text-center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
