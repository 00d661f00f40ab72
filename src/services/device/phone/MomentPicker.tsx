import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { MomentPickerProps } from '../Device';
import { system } from './system';

function AndroidDialog({ mode, value, latest, onChange, onClose }: MomentPickerProps): ReactNode {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate: latest,
      is24Hour: system.uses24HourClock(),
      onValueChange(_event, moment) {
        onChange(moment);
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss(mode).catch(() => {});
  }, [mode]);
  return null;
}

function Wheels({ mode, label, value, latest, onChange }: MomentPickerProps): ReactNode {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="spinner"
      themeVariant="light"
      value={value}
      maximumDate={latest}
      onValueChange={(_event, moment) => onChange(moment)}
    />
  );
}

export const MomentPicker = Platform.OS === 'android' ? AndroidDialog : Wheels;
