import type { ReactElement } from 'react';

import { ScreenHeading } from '@/components/Heading';
import { Reveal } from '@/components/Reveal';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { useProgress } from '@/hooks/useProgress';

import { CalendarSection } from './calendar/CalendarSection';
import { TrendsSection } from './charts/TrendsSection';
import { LevelSection } from './LevelSection';
import { PhotoTimeline } from './photos/PhotoTimeline';
import { StreakSummary } from './StreakSummary';

export function ProgressScreen(): ReactElement {
  const hasActivity = useProgress().xp > 0;
  return (
    <Screen>
      <Stack gap="xl">
        <ScreenHeading
          label="Progress"
          title={hasActivity ? 'It all adds up.' : 'It starts today.'}
        />
        <Reveal>
          <StreakSummary />
        </Reveal>
      </Stack>
      <Reveal index={1}>
        <TrendsSection />
      </Reveal>
      <CalendarSection />
      <PhotoTimeline />
      <LevelSection />
    </Screen>
  );
}
