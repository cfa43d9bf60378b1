import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

import type { TimeOfDay } from '@domain/time/zonedTime';

export interface TimePickerProps {
  accessibilityLabel: string;
  value: TimeOfDay;
  isDisabled?: boolean;
  onChange(value: TimeOfDay): void;
}

/** The native inputs that only a phone can render. */
export interface Inputs {
  /** A compact control that shows the time and opens the system picker. */
  TimePicker: ComponentType<TimePickerProps>;
  /** A text input that lifts its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}
