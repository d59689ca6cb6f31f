import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOptionWidth } from './selectorLayout';
import { SignOption } from './SignOption';

export const SIGN_OPTIONS = ['1', 'X', '2'] as const;
export const RESULT_OPTIONS = [...SIGN_OPTIONS, 'void'] as const;

interface SignSelectorProps<Option> {
  /** SIGN_OPTIONS for a pick, RESULT_OPTIONS for a result. */
  options: readonly Option[];
  value: NoInfer<Option> | null | undefined;
  /** Also called when the selected option is pressed again. */
  onChange: (option: Option) => void;
  /** "Inter – Milan": screen readers say it before each option. */
  matchLabel: string;
  disabled?: boolean;
  /** Shares the parent's width between the options, for a selector on a line of its own. */
  fullWidth?: boolean;
}

export function SignSelector<Option extends (typeof RESULT_OPTIONS)[number]>({
  options,
  value,
  onChange,
  matchLabel,
  disabled = false,
  fullWidth = false,
}: SignSelectorProps<Option>): ReactElement {
  const { t } = useTranslation();
  const width = useOptionWidth(options.length);
  return (
    <View role="radiogroup" aria-label={matchLabel} className="flex-row gap-1">
      {options.map((option) => (
        <SignOption
          key={option}
          text={option === 'void' ? t('common.void') : option}
          matchLabel={matchLabel}
          selected={option === value}
          disabled={disabled}
          onSelect={() => onChange(option)}
          style={fullWidth ? { flex: 1 } : { width }}
        />
      ))}
    </View>
  );
}
