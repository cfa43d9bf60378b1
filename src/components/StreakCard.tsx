import type { ReactElement } from 'react';

import { formatCount } from '@domain/text/phrases';

import { useProgress } from '@/hooks/useProgress';
import { useToday } from '@/providers/NowProvider';

import { Card } from './Card';
import { Icon } from './Icon';
import { LevelProgress } from './LevelProgress';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { WeekStrip } from './WeekStrip';

/** The streak, this week's days and the level. */
export function StreakCard(): ReactElement {
  const { currentStreak, xp } = useProgress();
  return (
    <Card>
      <Row gap="lg">
        <Stack accessible accessibilityLabel={`Streak: ${formatCount(currentStreak, 'day')}`}>
          <Row gap="xs">
            <Icon
              name={currentStreak > 0 ? 'flame' : 'flame-outline'}
              color={currentStreak > 0 ? 'accent' : 'textSecondary'}
            />
            <Text variant="subtitle">{currentStreak}</Text>
          </Row>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            day streak
          </Text>
        </Stack>
        <Stack isFlexible>
          <WeekStrip today={useToday()} />
        </Stack>
      </Row>
      <LevelProgress xp={xp} />
    </Card>
  );
}
