import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { listCalendarWeeks } from '@domain/progress/calendarMonth';
import { formatCount } from '@domain/text/phrases';
import {
  addMonths,
  getMonth,
  getWeekStart,
  listDates,
  type LocalDate,
} from '@domain/time/localDate';

import { Card } from '@/components/Card';
import { Section } from '@/components/Heading';
import { IconButton } from '@/components/IconButton';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatDate } from '@/copy/dates';
import { useQuizDate } from '@/hooks/useQuizDate';
import { useToday } from '@/providers/NowProvider';
import { useDatabase } from '@/providers/session';
import { SPACING } from '@/theme';

import { CalendarLegend, DayCell } from './DayCell';
import { DaySheet } from './DaySheet';

interface PageButtonProps {
  direction: 'back' | 'forward';
  isDisabled: boolean;
  onPress(): void;
}

function PageButton({ direction, ...props }: PageButtonProps): ReactElement {
  return (
    <IconButton
      icon={`chevron-${direction}`}
      accessibilityLabel={direction === 'back' ? 'Previous month' : 'Next month'}
      style={props.isDisabled && styles.disabled}
      {...props}
    />
  );
}

function WeekdayHeader({ today }: { today: LocalDate }): ReactElement {
  return (
    <Row aria-hidden>
      {listDates(getWeekStart(today), 7).map((date) => (
        <Stack key={date} align="center" isFlexible>
          <Text variant="captionStrong" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {formatDate(date, 'weekdayInitial')}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

export function CalendarSection(): ReactElement {
  const { activity, travelLog } = useDatabase();
  const summaries = useStore(activity.summaries);
  const excusedDates = useStore(travelLog.state, (log) => log.excusedDates);
  const today = useToday();
  const quizDate = useQuizDate();
  const [monthOffset, setMonthOffset] = useState(0);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);

  const month = addMonths(getMonth(today), monthOffset);
  const hasEarlierMonth = [getMonth(quizDate), ...Object.keys(summaries)].some(
    (other) => other < month,
  );
  const weeks = listCalendarWeeks(month, summaries, excusedDates);
  const completeDayCount = weeks.flat().filter((day) => day?.completedPeriods.length).length;

  return (
    <Section title="Calendar">
      <Card style={styles.card}>
        <Row gap="sm" style={styles.header}>
          <Stack isFlexible aria-live="polite">
            <Text role="heading" variant="cardTitle">
              {formatDate(`${month}-01`, 'month')}
            </Text>
            <Text variant="small" color="textSecondary">
              {completeDayCount === 0
                ? 'No days done yet'
                : `${formatCount(completeDayCount, 'day')} done`}
            </Text>
          </Stack>
          <PageButton
            direction="back"
            isDisabled={!hasEarlierMonth}
            onPress={() => setMonthOffset(monthOffset - 1)}
          />
          <PageButton
            direction="forward"
            isDisabled={monthOffset === 0}
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        </Row>
        <Stack gap="xs">
          <WeekdayHeader today={today} />
          <Stack>
            {weeks.map((week, weekIndex) => (
              <Row key={weekIndex}>
                {week.map((day, dayIndex) =>
                  day ? (
                    <DayCell
                      key={day.date}
                      day={day}
                      quizDate={quizDate}
                      today={today}
                      onPress={() => setSelectedDate(day.date)}
                    />
                  ) : (
                    <Stack key={dayIndex} isFlexible />
                  ),
                )}
              </Row>
            ))}
          </Stack>
        </Stack>
        <CalendarLegend />
      </Card>
      {selectedDate && <DaySheet date={selectedDate} onClose={() => setSelectedDate(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm },
  header: { paddingHorizontal: SPACING.md },
  disabled: { opacity: 0.35 },
});
