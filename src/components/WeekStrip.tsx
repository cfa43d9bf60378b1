import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { listCompletedPeriods } from '@domain/progress/monthSummary';
import { getWeekStart, listDates, type LocalDate } from '@domain/time/localDate';

import { formatDate } from '@/copy/dates';
import { useDatabase } from '@/providers/session';
import { createThemedStyles } from '@/theme';

import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** Monday to Sunday of the week of `today`, with a check on each complete day. */
export function WeekStrip({ today }: { today: LocalDate }): ReactElement {
  const styles = useStyles();
  const summaries = useStore(useDatabase().activity.summaries);
  const dates = listDates(getWeekStart(today), 7);
  const completeDates = dates.filter((date) => listCompletedPeriods(summaries, date).length > 0);
  const completeDayNames = completeDates.map((date) => formatDate(date, 'weekday')).join(', ');
  return (
    <Row
      accessible
      accessibilityLabel={`Done this week: ${completeDayNames || 'no days yet'}`}
      gap="xs"
    >
      {dates.map((date) => {
        const isComplete = completeDates.includes(date);
        return (
          <Stack key={date} gap="xs" align="center" isFlexible>
            <View
              style={[styles.day, date === today && styles.today, isComplete && styles.complete]}
            >
              {isComplete && <Icon name="checkmark" size={15} color="onAccent" />}
            </View>
            <Text
              variant="captionStrong"
              color={date === today ? 'accentText' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}
            >
              {formatDate(date, 'weekdayInitial')}
            </Text>
          </Stack>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    width: '100%',
    maxWidth: 28,
    aspectRatio: 1,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inset,
  },
  today: { borderWidth: 2, borderColor: colors.accent },
  complete: { backgroundColor: colors.accent },
}));
