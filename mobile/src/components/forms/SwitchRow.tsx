import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useColors } from '@/theme';

import type { IconName } from '../Icon';
import { ListRow } from '../lists/ListRow';

interface SwitchRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A ListCard row with the platform's switch. */
export function SwitchRow({
  label,
  hint,
  icon,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      title={label}
      subtitle={hint}
      icon={icon}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors['border-strong'], true: colors.accent }}
          thumbColor={colors['switch-thumb']}
          ios_backgroundColor={colors['border-strong']}
        />
      }
    />
  );
}
