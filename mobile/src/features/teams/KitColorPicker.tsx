import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

/** Stored on the team and equal in both themes, so they are data rather than theme tokens. */
const KIT_COLORS = [
  ['white', '#FFFFFF'],
  ['grey', '#9AA3AF'],
  ['black', '#111318'],
  ['maroon', '#7D1D1B'],
  ['crimson', '#A81C30'],
  ['red', '#E01E2B'],
  ['pink', '#F5A3C0'],
  ['orange', '#F47920'],
  ['gold', '#F2B705'],
  ['yellow', '#FFD21F'],
  ['lime', '#8BD450'],
  ['green', '#12A150'],
  ['lightBlue', '#8FD3F7'],
  ['azure', '#29A3E3'],
  ['blue', '#1160C9'],
  ['royalBlue', '#1441A0'],
  ['navy', '#14284B'],
  ['purple', '#5B2FA8'],
] as const;

interface KitColorPickerProps {
  label: string;
  value: string;
  onChange: (color: string) => void;
}

export function KitColorPicker({ label, value, onChange }: KitColorPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap justify-between">
      {KIT_COLORS.map(([name, color]) => (
        <Pressable
          key={name}
          role="radio"
          aria-label={t(`teams.colors.${name}`)}
          aria-checked={color === value}
          className="h-12 w-[16%] items-center justify-center active:opacity-60"
          onPress={() => onChange(color)}
        >
          <View
            className={clsx(
              'rounded-full border-2 p-0.5',
              color === value ? 'border-foreground' : 'border-transparent',
            )}
          >
            <View
              className="h-9 w-9 rounded-full border border-border-strong"
              style={{ backgroundColor: color }}
            />
          </View>
        </Pressable>
      ))}
    </View>
  );
}
