import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLiveActivityContent } from '@domain/widgets/liveActivityContent';
import { getWidgetContent } from '@domain/widgets/widgetContent';

import { GRADIENTS } from '@/components/artwork/palette';
import { FeatureCard } from '@/components/Card';
import { ScreenHeading, Section } from '@/components/Heading';
import { ListGroup, ListRow } from '@/components/List';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useNow } from '@/providers/NowProvider';
import { useServices } from '@/providers/services';
import { useSession } from '@/providers/session';
import { RADIUS, SPACING, useTheme } from '@/theme';
import { readSnapshot } from '@/widgets/readSnapshot';

import { INSTRUCTIONS } from './instructions';
import { HomeScreenPreview, LiveActivityPreview, LockScreenPreview } from './previews';

const EXAMPLE_ACTIVITY = getLiveActivityContent({
  period: 'AM',
  stepTitle: 'Moisturiser',
  stepNumber: 3,
  stepCount: 4,
});

function HelpSection({
  title,
  note,
  children,
}: {
  title: string;
  note: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Section title={title}>
      {children}
      <Text variant="small" color="textSecondary">
        {note}
      </Text>
    </Section>
  );
}

export function WidgetHelpScreen(): ReactElement {
  const { platform } = useServices().widgets;
  const { scheme } = useTheme();
  const now = useNow();
  const content = getWidgetContent(readSnapshot(useSession(), now), now);
  const { homeScreen, voiceTitle, phrases, voiceNote } = INSTRUCTIONS[platform];
  return (
    <Screen header={<NavigationBar />}>
      <ScreenHeading
        title="Widgets and voice"
        description="Your streak and next routine at a glance. Scores and photos never appear."
      />
      <HelpSection title="Home Screen" note={homeScreen}>
        <View
          accessible
          role="img"
          accessibilityLabel={`Widget preview. ${content.accessibilityLabel}`}
        >
          <LinearGradient aria-hidden colors={GRADIENTS[scheme].pale} style={styles.wallpaper}>
            <HomeScreenPreview content={content} />
          </LinearGradient>
        </View>
      </HelpSection>
      {platform === 'ios' && (
        <HelpSection
          title="Lock Screen"
          note="Touch and hold the Lock Screen, tap Customise, then Add Widgets, and choose Basin. During a routine, your current step shows up by itself."
        >
          <FeatureCard
            accessible
            role="img"
            accessibilityLabel="Preview of the Lock Screen widgets and the current step"
            style={styles.lockScreen}
          >
            <Stack aria-hidden gap="xl">
              <LockScreenPreview content={content} />
              <LiveActivityPreview content={EXAMPLE_ACTIVITY} />
            </Stack>
          </FeatureCard>
        </HelpSection>
      )}
      <HelpSection title={voiceTitle} note={voiceNote}>
        <ListGroup>
          {phrases.map(({ icon, text }) => (
            <ListRow key={text} icon={icon} label={`“${text}”`} />
          ))}
        </ListGroup>
      </HelpSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wallpaper: { padding: SPACING.md, borderRadius: RADIUS.card + SPACING.sm },
  lockScreen: {
    padding: SPACING.md,
    paddingTop: SPACING.xxl,
    borderRadius: RADIUS.card + SPACING.sm,
  },
});
