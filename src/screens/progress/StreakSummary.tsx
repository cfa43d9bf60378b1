import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getCompletionRate } from '@domain/progress/completionRate';
import type { Progress } from '@domain/progress/progress';
import { formatCount } from '@domain/text/phrases';
import type { LocalDate } from '@domain/time/localDate';

import { FeatureCard } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Row, Stack } from '@/components/Stack';
import { StatRow } from '@/components/StatRow';
import { Text } from '@/components/Text';
import { useProgress } from '@/hooks/useProgress';
import { useQuizDate } from '@/hooks/useQuizDate';
import { useToday } from '@/providers/NowProvider';
import { useDatabase } from '@/providers/session';
import { COLORS, RADIUS, SPACING } from '@/theme';

function describeStreak(progress: Progress, today: LocalDate): string {
  const { currentStreak, longestStreak, lastActiveDate } = progress;
  if (currentStreak === 0) return 'One routine today starts a streak.';
  if (lastActiveDate && lastActiveDate < today) {
    return `One routine today makes it ${currentStreak + 1}.`;
  }
  return currentStreak > 1 && currentStreak === longestStreak
    ? 'Your longest run yet.'
    : 'Today is done.';
}

export function StreakSummary(): ReactElement {
  const progress = useProgress();
  const today = useToday();
  const summaries = useStore(useDatabase().activity.summaries);
  const completionRate = getCompletionRate(summaries, useQuizDate(), today);
  const { currentStreak, longestStreak, level } = progress;
  return (
    <FeatureCard style={styles.card}>
      <View style={styles.glow} />
      <Stack>
        <Stack
          accessible
          accessibilityLabel={`Current streak: ${formatCount(currentStreak, 'day')}`}
        >
          <Text variant="label" color="accentText" maxFontSizeMultiplier={1.5}>
            Current streak
          </Text>
          <Row gap="sm" align="baseline">
            <Text variant="numeral">{currentStreak}</Text>
            <Text variant="subtitle" color="textSecondary">
              {currentStreak === 1 ? 'day' : 'days'}
            </Text>
          </Row>
        </Stack>
        <Text variant="quote">{describeStreak(progress, today)}</Text>
      </Stack>
      <Divider />
      <View style={styles.stats}>
        <StatRow
          stats={[
            { label: 'Longest streak', value: formatCount(longestStreak, 'day') },
            {
              label: 'Completion rate',
              value: completionRate === null ? '–' : `${Math.round(completionRate * 100)}%`,
            },
            { label: 'Level', value: String(level) },
          ]}
        />
      </View>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  stats: { marginHorizontal: -SPACING.md },
  glow: {
    position: 'absolute',
    top: -130,
    right: -80,
    width: 270,
    height: 270,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.dark.accent,
    opacity: 0.14,
  },
});
