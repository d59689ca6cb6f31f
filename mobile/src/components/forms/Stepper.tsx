import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from '../IconButton';
import { ListRow } from '../lists/ListRow';
import { Text } from '../Text';

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** A ListCard row that changes a small integer. */
export function Stepper({ label, hint, value, min, max, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();

  function changeValue(newValue: number): void {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(`${label}: ${newValue}`);
  }

  return (
    <ListRow
      title={label}
      subtitle={hint}
      trailing={
        <View className="flex-row items-center">
          <IconButton
            icon="remove"
            label={t('common.fields.decrease', { label })}
            disabled={value <= min}
            onPress={() => changeValue(value - 1)}
          />
          <Text
            tabular
            aria-label={`${label}: ${value}`}
            variant="heading"
            className="min-w-10 text-center"
          >
            {value}
          </Text>
          <IconButton
            icon="add"
            label={t('common.fields.increase', { label })}
            disabled={value >= max}
            onPress={() => changeValue(value + 1)}
          />
        </View>
      }
    />
  );
}
