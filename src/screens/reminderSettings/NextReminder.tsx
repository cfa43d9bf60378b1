import type { ReactElement } from 'react';

import { planReminders } from '@domain/reminders/planReminders';
import { countDaysBetween } from '@domain/time/localDate';
import { getWallClock, type ZonedTime } from '@domain/time/zonedTime';

import { BrandDial } from '@/components/artwork/BrandDial';
import { Card } from '@/components/Card';
import { Section } from '@/components/Heading';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatDate, formatTimeOfDay } from '@/copy/dates';
import { useReminderContext } from '@/hooks/useReminderContext';
import { useServices } from '@/providers/services';

const RELATIVE_DAY_NAMES = ['Today', 'Tomorrow'];

function formatDeliveryTime(epochMs: number, now: ZonedTime): string {
  const { date, time } = getWallClock({ ...now, epochMs });
  const dayName = RELATIVE_DAY_NAMES[countDaysBetween(getWallClock(now).date, date)];
  return `${dayName ?? formatDate(date, 'weekday')} at ${formatTimeOfDay(time)}`;
}

/** A preview of the notification that arrives next. */
export function NextReminder(): ReactElement | null {
  const now = useServices().clock.getNow();
  const [reminder] = planReminders(useReminderContext(), now);
  if (!reminder) return null;
  return (
    <Section title={`Next · ${formatDeliveryTime(reminder.epochMs, now)}`}>
      <Card accessible variant="tinted">
        <Row gap="md">
          <BrandDial size={44} />
          <Stack isFlexible>
            <Text variant="bodyStrong">{reminder.content.title}</Text>
            <Text variant="small" color="textSecondary">
              {reminder.content.body}
            </Text>
          </Stack>
        </Row>
      </Card>
    </Section>
  );
}
