import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';
import { Field, type FieldProps, getFieldBoxClasses } from './Field';
import { Input, type InputProps } from './Input';

interface CodeFieldProps extends FieldProps, Omit<InputProps, 'onFocus' | 'onBlur'> {
  value: string;
  length: number;
  onChangeText: (text: string) => void;
}

/**
 * One box for each character. A single input covers the boxes, so paste and autofill work.
 * It sets no `maxLength`, which would cut a pasted "123 456" before the caller cleans it, and no
 * `caretHidden`, which disables the paste menu on Android.
 */
export function CodeField({
  label,
  hint,
  error,
  className,
  value,
  length,
  onChangeText,
  ...inputProps
}: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, length - 1);

  function handleChangeText(text: string): void {
    // The hidden caret is at the end, so pasted or autofilled text arrives after the old value.
    const isReplacement = text.startsWith(value) && text.length >= value.length + length;
    onChangeText(isReplacement ? text.slice(value.length) : text);
  }

  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              className={clsx(
                'h-14 flex-1 items-center justify-center',
                getFieldBoxClasses(error, isFocused && index === activeIndex),
              )}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </View>
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={handleChangeText}
          autoCorrect={false}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="absolute h-full w-full"
          // iOS sends no touches to a view whose opacity is 0.01 or less. The minimal font size
          // makes a tap on any box put the caret after the last character.
          style={{ opacity: 0.02, color: 'transparent', fontSize: 1 }}
          {...inputProps}
        />
      </View>
    </Field>
  );
}
