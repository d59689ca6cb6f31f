import { clsx } from 'clsx';
import { type ReactElement, type Ref, startTransition, useOptimistic } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { useColors } from '@/theme';

import { MAX_FONT_SCALE } from '../fontScale';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The themed, borderless TextInput inside every text field. */
export function Input({ value, onChangeText, className, ...inputProps }: InputProps): ReactElement {
  const colors = useColors();
  // Inside a Portal, `value` arrives one commit after the keystroke. Without the optimistic text,
  // TextInput would restore the old value in between and move the caret.
  const [text, setOptimisticText] = useOptimistic(value);

  function handleChangeText(newText: string): void {
    startTransition(() => setOptimisticText(newText));
    onChangeText?.(newText);
  }

  return (
    <TextInput
      value={text}
      onChangeText={handleChangeText}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      // iOS ignores `cursorColor`. On Android this would be an opaque highlight.
      selectionColor={Platform.select({ ios: colors.accent })}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx('min-w-0 font-regular text-[16px] text-foreground', className)}
      // The surrounding field draws the focus indicator.
      style={{ outlineWidth: 0, outlineStyle: 'solid' }}
      {...inputProps}
    />
  );
}
