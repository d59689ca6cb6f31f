import type { PressableProps } from 'react-native';

import type { IconName } from '../Icon';

interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

/** The props of every control that selects one of a few options. */
export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function getRadioProps<Value>(
  option: ChoiceOption<Value>,
  isSelected: boolean,
  onChange: (value: Value) => void,
): PressableProps {
  return {
    role: 'radio',
    'aria-label': option.label,
    'aria-checked': isSelected,
    onPress: () => onChange(option.value),
  };
}
