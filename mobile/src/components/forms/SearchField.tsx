import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends InputProps {
  /** The placeholder and the screen-reader label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center rounded-xl bg-inset pl-3.5">
      <Icon name="search" size={18} tone="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 flex-1 px-2.5"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          tone="muted"
          icon="close-circle"
          label={t('common.fields.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
