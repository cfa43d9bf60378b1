import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CalendarDay } from '@domain/progress/calendarMonth';
import type { Period } from '@domain/routine/routine';
import { getDayOfMonth, getWeekdayIndex, type LocalDate } from '@domain/time/localDate';

import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDate } from '@/copy/dates';
import { getRoutineTitle } from '@/copy/routine';
import { createThemedStyles, RADIUS, type ColorName } from '@/theme';

const DISC_SIZE = 32;

/** Indexed by the number of completed routines. */
const COMPLETIONS = [
  { style: 'none', label: 'None', color: 'textSecondary' },
  { style: 'one', label: 'One routine', color: 'accentText' },
  { style: 'both', label: 'Both', color: 'onAccent' },
] as const satisfies { style: string; label: string; color: ColorName }[];

function describeCompletion([first, second]: Period[]): string {
  if (!first) return 'no routine';
  return second ? 'both routines done' : `${getRoutineTitle(first).toLowerCase()} done`;
}

interface DayCellProps {
  day: CalendarDay;
  quizDate: LocalDate;
  today: LocalDate;
  onPress(): void;
}

export function DayCell({ day, quizDate, today, onPress }: DayCellProps): ReactElement {
  const styles = useStyles();
  const { date, completedPeriods, joinsPrevious, joinsNext } = day;
  const completion = COMPLETIONS[completedPeriods.length] ?? COMPLETIONS[0];
  const isOutOfRange = (date < quizDate || date > today) && completedPeriods.length === 0;
  const isToday = date === today;
  const dateLabel = `${formatDate(date, 'weekdayLong')}${isToday ? ', today' : ''}`;
  const weekdayIndex = getWeekdayIndex(date);
  return (
    <Touchable
      accessibilityLabel={
        isOutOfRange ? dateLabel : `${dateLabel}, ${describeCompletion(completedPeriods)}`
      }
      isDisabled={isOutOfRange}
      onPress={onPress}
      style={styles.cell}
    >
      {joinsPrevious && weekdayIndex > 0 && <View style={[styles.link, styles.previousLink]} />}
      {joinsNext && weekdayIndex < 6 && <View style={[styles.link, styles.nextLink]} />}
      <View style={[styles.disc, !isOutOfRange && styles[completion.style]]}>
        <Text variant="smallStrong" color={completion.color} maxFontSizeMultiplier={1.15}>
          {getDayOfMonth(date)}
        </Text>
      </View>
      {isToday && <View style={styles.todayRing} />}
    </Touchable>
  );
}

export function CalendarLegend(): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="lg" justify="center" isWrapping>
      {COMPLETIONS.map(({ style, label }) => (
        <Row key={style} gap="xs">
          <View style={[styles.swatch, styles[style]]} />
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Seven columns of 44 points do not fit the narrowest phones.
  cell: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center' },
  link: {
    position: 'absolute',
    width: '50%',
    height: DISC_SIZE,
    backgroundColor: colors.accent,
    opacity: 0.22,
  },
  previousLink: { left: 0 },
  nextLink: { right: 0 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  none: { backgroundColor: colors.inset },
  one: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.card },
  both: { backgroundColor: colors.accent },
  todayRing: {
    position: 'absolute',
    width: DISC_SIZE + 7,
    height: DISC_SIZE + 7,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.text,
  },
  swatch: {
    width: 12,
    height: 12,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
