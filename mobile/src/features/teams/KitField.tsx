import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, SegmentedControl, TeamShield } from '@/components';

import { KitColorPicker } from './KitColorPicker';

const COLOR_FIELDS = ['primaryColor', 'secondaryColor'] as const;

type ColorField = (typeof COLOR_FIELDS)[number];

interface KitFieldProps {
  kit: Record<ColorField, string>;
  onChange: (field: ColorField, color: string) => void;
}

export function KitField({ kit, onChange }: KitFieldProps): ReactElement {
  const { t } = useTranslation();
  const [field, setField] = useState<ColorField>('primaryColor');
  return (
    <Field label={t('teams.kit')}>
      <View className="flex-row items-center gap-4 py-1 pl-2">
        <TeamShield {...kit} size={48} />
        <View className="flex-1">
          <SegmentedControl
            label={t('teams.kit')}
            options={COLOR_FIELDS.map((value) => ({ value, label: t(`teams.${value}`) }))}
            value={field}
            onChange={setField}
          />
        </View>
      </View>
      <KitColorPicker
        label={t(`teams.${field}`)}
        value={kit[field]}
        onChange={(color) => onChange(field, color)}
      />
    </Field>
  );
}
