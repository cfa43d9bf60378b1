import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { Chip } from '@/components/Chip';
import { formatTimeOfDay } from '@/copy/dates';
import type { Inputs, TimePickerProps } from '@/services/inputs/Inputs';

const STEP_MS = 30 * 60_000;

/** Each press moves the time 30 minutes later. */
function SteppingTimePicker({
  accessibilityLabel,
  value,
  isDisabled,
  onChange,
}: TimePickerProps): ReactElement {
  const nextTime = new Date(Date.parse(`2025-01-15T${value}Z`) + STEP_MS)
    .toISOString()
    .slice(11, 16);
  return (
    <Chip
      label={formatTimeOfDay(value)}
      accessibilityLabel={accessibilityLabel}
      isDisabled={isDisabled}
      onPress={() => onChange(nextTime)}
    />
  );
}

export const fakeInputs: Inputs = { TimePicker: SteppingTimePicker, SheetTextInput: TextInput };
