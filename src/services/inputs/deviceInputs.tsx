import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { TimeOfDay } from '@domain/time/zonedTime';

import { Chip } from '@/components/Chip';
import { formatTimeOfDay } from '@/copy/dates';
import { useTheme } from '@/theme';

import type { Inputs, TimePickerProps } from './Inputs';

// The pickers work in UTC, because Hermes keeps the time zone in which the app launched.
function toPickerDate(time: TimeOfDay): Date {
  return new Date(`2025-01-15T${time}Z`);
}

function fromPickerDate(date: Date): TimeOfDay {
  return date.toISOString().slice(11, 16);
}

function IosTimePicker({
  accessibilityLabel,
  value,
  isDisabled,
  onChange,
}: TimePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  return (
    <DateTimePicker
      mode="time"
      timeZoneName="UTC"
      display="compact"
      accessibilityLabel={accessibilityLabel}
      value={toPickerDate(value)}
      disabled={isDisabled}
      themeVariant={scheme}
      accentColor={colors.accent}
      onValueChange={(_event, date) => onChange(fromPickerDate(date))}
    />
  );
}

function AndroidTimePicker({
  accessibilityLabel,
  value,
  isDisabled,
  onChange,
}: TimePickerProps): ReactElement {
  const openDialog = (): void =>
    DateTimePickerAndroid.open({
      mode: 'time',
      timeZoneName: 'UTC',
      value: toPickerDate(value),
      onValueChange: (_event, date) => onChange(fromPickerDate(date)),
    });
  return (
    <Chip
      label={formatTimeOfDay(value)}
      accessibilityLabel={`${accessibilityLabel}, ${formatTimeOfDay(value)}`}
      isDisabled={isDisabled}
      onPress={openDialog}
    />
  );
}

export const deviceInputs: Inputs = {
  TimePicker: Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker,
  SheetTextInput: BottomSheetTextInput,
};
