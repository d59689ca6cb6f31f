import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { SelectField } from '@/components';
import { useDevice } from '@/device';
import { getServerTime } from '@/store/serverClock';
import { formatLongDateTime } from '@/utils/dates';

interface DeadlineFieldProps {
  /** ISO 8601. */
  value: string;
  error?: string;
  onChange: (value: string) => void;
}

export function DeadlineField({ value, error, onChange }: DeadlineFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const [openedAt, setOpenedAt] = useState<Date | null>(null);

  function togglePicker(): void {
    Keyboard.dismiss();
    setOpenedAt(openedAt ? null : new Date(getServerTime()));
  }

  return (
    <>
      <SelectField
        label={t('editor.fields.deadline')}
        icon={openedAt ? 'chevron-up' : 'calendar-outline'}
        value={formatLongDateTime(value)}
        error={error}
        onPress={togglePicker}
      />
      {openedAt && (
        <DateTimePicker
          label={t('editor.fields.deadline')}
          value={new Date(value)}
          minimumDate={openedAt}
          onChange={(date) => onChange(date.toISOString())}
          onClose={() => setOpenedAt(null)}
        />
      )}
    </>
  );
}
