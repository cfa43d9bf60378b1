import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getRestartAdvice, isLapsed } from '@domain/progress/comeback';
import { formatCount } from '@domain/text/phrases';

import { Illustration } from '@/components/artwork/Illustration';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ScreenHeading } from '@/components/Heading';
import { ListGroup, ListRow } from '@/components/List';
import { Reveal } from '@/components/Reveal';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { StatRow } from '@/components/StatRow';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useIsPro } from '@/hooks/useProAccess';
import { useProgress } from '@/hooks/useProgress';
import { useRegimen } from '@/hooks/useRegimen';
import type { ScreenProps } from '@/navigation/routes';
import { getRoutinePlans } from '@/store/profileStore';
import { SPACING } from '@/theme';

export function ComebackScreen({ navigation }: ScreenProps<'Comeback'>): ReactElement {
  const progress = useProgress();
  const plans = getRoutinePlans(useRegimen());
  // A free user's treatment is locked, so he has no active to restart.
  const advice = useIsPro() ? getRestartAdvice(plans, progress.missedDayCount) : null;
  const isShortWindow = useIsShortWindow();

  // A routine that a link or a voice action logs while this screen is open ends the lapse.
  const isObsolete = useIsFocused() && !isLapsed(progress);
  useEffect(() => {
    if (isObsolete) navigation.goBack();
  }, [isObsolete, navigation]);

  return (
    <Screen
      isCentered
      footer={
        <Button
          label="Start with today"
          onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
        />
      }
    >
      <Reveal>
        <Stack gap="xl">
          <Stack align="center">
            <Illustration name="comeback" size={isShortWindow ? 96 : 176} />
          </Stack>
          <ScreenHeading
            align="center"
            label="Welcome back"
            title="Good to see you."
            description="Everything is where you left it. One routine is all it takes to get going again."
          />
        </Stack>
      </Reveal>
      <Reveal index={2}>
        <Stack gap="md">
          {advice && (
            <ListGroup>
              <ListRow icon="leaf-outline" label="Ease back in" description={advice} />
            </ListGroup>
          )}
          <Card variant="tinted" style={styles.stats}>
            <StatRow
              stats={[
                { label: 'Longest streak', value: formatCount(progress.longestStreak, 'day') },
                { label: 'Level', value: String(progress.level) },
                { label: 'XP earned', value: progress.xp.toLocaleString('en-US') },
              ]}
            />
          </Card>
        </Stack>
      </Reveal>
    </Screen>
  );
}

const styles = StyleSheet.create({ stats: { paddingHorizontal: SPACING.sm } });
