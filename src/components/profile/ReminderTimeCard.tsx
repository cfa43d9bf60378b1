import type { ReactElement, ReactNode } from 'react';

import { PERIOD_LABELS, type Period } from '@domain/routine/routine';

import { useServices } from '@/providers/services';
import type { TimePickerProps } from '@/services/inputs/Inputs';

import { PeriodArtwork } from '../artwork/PeriodArtwork';
import { Card } from '../Card';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

const CUES: Record<Period, string> = { AM: 'After you wake up', PM: 'Before you go to bed' };

interface ReminderTimeCardProps extends Omit<TimePickerProps, 'accessibilityLabel'> {
  period: Period;
  /** Shown below the time. */
  children?: ReactNode;
}

export function ReminderTimeCard({
  period,
  children,
  ...pickerProps
}: ReminderTimeCardProps): ReactElement {
  const { TimePicker } = useServices().inputs;
  return (
    <Card>
      <Row gap="md">
        <PeriodArtwork period={period} size={44} />
        <Stack isFlexible>
          <Text variant="cardTitle">{PERIOD_LABELS[period]}</Text>
          <Text variant="small" color="textSecondary">
            {CUES[period]}
          </Text>
        </Stack>
        <TimePicker
          accessibilityLabel={`${PERIOD_LABELS[period]} reminder time`}
          {...pickerProps}
        />
      </Row>
      {children}
    </Card>
  );
}
