import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getDuePeriod } from '@domain/progress/dailyRoutine';
import { PERIODS } from '@domain/routine/routine';
import { getWallClock } from '@domain/time/zonedTime';

import { ScreenHeading } from '@/components/Heading';
import { IconButton } from '@/components/IconButton';
import { Reveal } from '@/components/Reveal';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { StreakCard } from '@/components/StreakCard';
import { formatDate } from '@/copy/dates';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useCompletedPeriods } from '@/hooks/useProgress';
import { useNow, useToday } from '@/providers/NowProvider';

import { CheckInPrompt } from './CheckInPrompt';
import { getGreeting } from './greeting';
import { RoutineCard } from './RoutineCard';
import { TodayNotices } from './TodayNotices';
import { TomorrowCard } from './TomorrowCard';
import { WeeklyPlanPrompt } from './WeeklyPlanPrompt';

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { time } = getWallClock(useNow());
  const completedPeriods = useCompletedPeriods(today);
  const duePeriod = getDuePeriod(time, completedPeriods);
  // On a small phone the streak moves down, so that the start button is visible at launch.
  const isShortWindow = useIsShortWindow();
  const streakCard = (
    <Reveal>
      <StreakCard />
    </Reveal>
  );
  return (
    <Screen>
      <Stack gap="xl">
        <ScreenHeading
          label={formatDate(today, 'weekdayLong')}
          title={getGreeting(time, completedPeriods)}
          trailing={
            <IconButton
              icon="settings-outline"
              accessibilityLabel="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          }
        />
        <Stack gap="md">
          <TodayNotices />
          {!isShortWindow && streakCard}
          {duePeriod === null && <TomorrowCard today={today} />}
          {PERIODS.map((period, index) => (
            <Reveal key={period} index={index + 1}>
              <RoutineCard period={period} date={today} isDue={period === duePeriod} />
            </Reveal>
          ))}
          {isShortWindow && streakCard}
          <CheckInPrompt />
          <WeeklyPlanPrompt />
        </Stack>
      </Stack>
    </Screen>
  );
}
