import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../IconButton';
import { Field, type FieldProps, getFieldBoxClasses } from './Field';
import { Input, type InputProps } from './Input';

export type TextFieldProps = FieldProps & InputProps;

const passwordInputProps: InputProps = { autoCapitalize: 'none', autoCorrect: false };

/** A labelled text input. `secureTextEntry` adds the button that reveals the password. */
export function TextField({
  label,
  hint,
  error,
  className,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View className={clsx('flex-row items-center', getFieldBoxClasses(error, isFocused))}>
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={clsx('flex-1 px-3.5', inputProps.multiline ? 'h-40 py-3' : 'min-h-12')}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(secureTextEntry && passwordInputProps)}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            tone="muted"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.fields.hidePassword' : 'common.fields.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}
