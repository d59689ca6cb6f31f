import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Field, type FieldProps, getFieldBoxClasses } from './Field';

interface SelectFieldProps extends FieldProps {
  /** The text of the current choice. */
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  leading?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a text field and opens the caller's sheet or picker. */
export function SelectField({
  value,
  placeholder = '',
  icon = 'chevron-down',
  leading,
  disabled = false,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const text = value ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${text}`}
        disabled={disabled}
        onPress={() => onPress()}
        className={clsx(
          'min-h-[50px] flex-row items-center gap-2 px-3.5 py-1 active:opacity-70',
          getFieldBoxClasses(fieldProps.error),
        )}
      >
        {leading}
        <Text
          variant="input"
          tone={value === undefined || disabled ? 'muted' : 'default'}
          numberOfLines={2}
          className="flex-1"
        >
          {text}
        </Text>
        <Icon name={disabled ? 'lock-closed-outline' : icon} size={18} tone="muted" />
      </Pressable>
    </Field>
  );
}
