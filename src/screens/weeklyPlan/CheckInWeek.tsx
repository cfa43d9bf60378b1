import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PLAN_WINDOW_DAYS } from '@domain/contracts/weeklyPlan';
import type { CheckInSummary } from '@domain/progress/checkIn';
import { formatCount } from '@domain/text/phrases';
import { addDays, listDates, type LocalDate } from '@domain/time/localDate';

import { FeatureCard } from '@/components/Card';
import { FeelFace } from '@/components/checkIn/FeelFace';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatCheckIn } from '@/copy/checkIn';
import { formatDate } from '@/copy/dates';
import { createThemedStyles } from '@/theme';

const FACE_SIZE = 32;

function WeekDay({ date, checkIn }: { date: LocalDate; checkIn?: CheckInSummary }): ReactElement {
  const styles = useStyles();
  return (
    <Stack
      accessible
      accessibilityLabel={`${formatDate(date, 'weekday')}: ${checkIn ? formatCheckIn(checkIn) : 'no check-in'}`}
      gap="xs"
      align="center"
    >
      {checkIn ? (
        <FeelFace feelScore={checkIn.feelScore} size={FACE_SIZE} variant="selected" />
      ) : (
        <View style={styles.emptyDay} />
      )}
      <Text variant="captionStrong" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {formatDate(date, 'weekdayInitial')}
      </Text>
    </Stack>
  );
}

interface CheckInWeekProps {
  endDate: LocalDate;
  checkIns: readonly CheckInSummary[];
  /** Shown below the days. */
  summary?: string;
}

/** The check-ins of the seven days up to `endDate`. */
export function CheckInWeek({ endDate, checkIns, summary }: CheckInWeekProps): ReactElement {
  const styles = useStyles();
  const dates = listDates(addDays(endDate, 1 - PLAN_WINDOW_DAYS), PLAN_WINDOW_DAYS);
  return (
    <FeatureCard style={styles.card}>
      <Text variant="label" color="accentText" maxFontSizeMultiplier={1.5}>
        {`Your week · ${formatCount(checkIns.length, 'check-in')}`}
      </Text>
      <Row justify="space-between">
        {dates.map((date) => (
          <WeekDay key={date} date={date} checkIn={checkIns.find((item) => item.date === date)} />
        ))}
      </Row>
      {summary && <Text variant="callout">{summary}</Text>}
    </FeatureCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 14 },
  emptyDay: {
    width: FACE_SIZE,
    height: FACE_SIZE,
    borderRadius: FACE_SIZE / 2,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
