import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, FilterChips, ListCard, Stepper } from '@/components';

import type { CupFormat } from '../types';
import type { CupFormValues } from './formValues';

const STEPPERS = [
  { name: 'groupCount', min: 1, max: 32 },
  { name: 'groupSize', min: 2, max: 64 },
  { name: 'qualifiersPerGroup', min: 1, max: 64 },
] as const;

interface FormatFieldsProps {
  presets: CupFormat[];
  values: CupFormValues;
  onChange: (name: (typeof STEPPERS)[number]['name'], value: number) => void;
}

export function FormatFields({ presets, values, onChange }: FormatFieldsProps): ReactElement {
  const { t } = useTranslation();

  function applyPreset(index: number): void {
    const preset = presets[index];
    if (preset) STEPPERS.forEach(({ name }) => onChange(name, preset[name]));
  }

  return (
    <Field label={t('cups.form.format')} className="gap-2.5">
      {presets.length > 0 && (
        <FilterChips
          label={t('cups.form.presets')}
          options={presets.map(({ admitTopN }, index) => ({
            value: index,
            label: t('cups.form.preset', { count: admitTopN }),
          }))}
          value={presets.findIndex((preset) =>
            STEPPERS.every(({ name }) => preset[name] === values[name]),
          )}
          onChange={applyPreset}
        />
      )}
      <ListCard>
        {STEPPERS.map(({ name, min, max }) => (
          <Stepper
            key={name}
            label={t(`cups.form.${name}`)}
            value={values[name]}
            min={min}
            max={max}
            onChange={(value) => onChange(name, value)}
          />
        ))}
      </ListCard>
    </Field>
  );
}
