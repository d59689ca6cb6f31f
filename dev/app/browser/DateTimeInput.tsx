import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/device';
import { fontFamilies, useActiveColorScheme, useColors } from '@/theme';

function formatInputValue(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd'T'HH:mm");
}

export function DateTimeInput({
  label,
  value,
  minimumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={formatInputValue(value)}
      min={minimumDate && formatInputValue(minimumDate)}
      onChange={({ target }) => {
        // The value is empty while the date is incomplete.
        if (target.value) onChange(new Date(target.value));
      }}
      style={{
        background: colors.inset,
        border: 0,
        borderRadius: 12,
        color: colors.foreground,
        colorScheme,
        font: `15px ${fontFamilies.regular}`,
        padding: 14,
      }}
    />
  );
}
