import NativeDateTimePicker, {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';

import { i18n } from '@/i18n';
import { useActiveColorScheme } from '@/theme';

import type { DateTimePickerProps } from './types';

const MONDAY = 1;

function IosDateTimePicker({
  label,
  value,
  minimumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const scheme = useActiveColorScheme();
  return (
    <View className="items-center">
      <NativeDateTimePicker
        accessibilityLabel={label}
        mode="datetime"
        // The library supports `locale`, and with it the 24-hour clock, only for the spinner.
        display="spinner"
        locale="it-IT"
        themeVariant={scheme}
        value={value}
        minimumDate={minimumDate}
        onValueChange={(_event, date) => onChange(date)}
      />
    </View>
  );
}

/** Resolves to null when the user cancels the dialog. */
function openAndroidDialog(
  options: Pick<AndroidNativeProps, 'mode' | 'value' | 'minimumDate'>,
): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      positiveButton: { label: i18n.t('common.actions.confirm') },
      negativeButton: { label: i18n.t('common.actions.cancel') },
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Android has no combined picker, so this asks for the day and then for the time. */
function AndroidDateTimePicker({
  value,
  minimumDate,
  onChange,
  onClose,
}: DateTimePickerProps): null {
  const openDialogs = useEffectEvent(async () => {
    try {
      const day = await openAndroidDialog({ mode: 'date', value, minimumDate });
      const dateTime = day && (await openAndroidDialog({ mode: 'time', value: day }));
      if (dateTime) onChange(dateTime);
    } finally {
      onClose();
    }
  });

  useEffect(() => {
    void openDialogs();
  }, []);

  return null;
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;
